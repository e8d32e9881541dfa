import type { Label, LabelStyle, ViewPoint } from './drawing';
import { createTextMeasurer, type CharacterGroup } from './text-width';
import type { Bounds } from '../engine/geometry/bounds';

/** Advance widths of Inter SemiBold in em, rounded up. */
const CHARACTER_GROUPS: CharacterGroup[] = [
  [' ijlI', 0.28],
  ["'.,:", 0.33],
  ['/frt()', 0.4],
  ['-1', 0.48],
  ['"sacekvxyz', 0.58],
  ['ABCDGHKNOQRUVXY&', 0.77],
  ['mwMW%', 1.02],
];
const DEFAULT_WIDTH_EM = 0.66;
const measureWidthEm = createTextMeasurer(CHARACTER_GROUPS, DEFAULT_WIDTH_EM);

/** Minimum distance between a label and an obstacle. */
const LABEL_CLEARANCE_PT = 2;

export function estimateTextWidth(text: string, fontSize: number): number {
  return measureWidthEm(text) * fontSize;
}

export function createLabel(text: string, center: ViewPoint, style: LabelStyle): Label {
  const { fontSize, letterSpacing = 0, paddingX, paddingY } = style;
  const textWidth = estimateTextWidth(text, fontSize) + letterSpacing * text.length;
  return {
    text,
    center,
    width: Math.ceil(textWidth + 2 * paddingX),
    height: fontSize + 2 * paddingY,
    style,
  };
}

export function getLabelBounds({
  center,
  width,
  height,
}: Pick<Label, 'center' | 'width' | 'height'>): Bounds {
  return {
    minX: center.x - width / 2,
    minY: center.y - height / 2,
    maxX: center.x + width / 2,
    maxY: center.y + height / 2,
  };
}

/** Returns half the size of the box of `label`, measured along the unit vector `axis`. */
export function getHalfExtent({ width, height }: Label, axis: ViewPoint): number {
  return (Math.abs(axis.x) * width + Math.abs(axis.y) * height) / 2;
}

/** Records the occupied boxes of one drawing, so that earlier labels take precedence. */
export class LabelLayout {
  private readonly occupiedBounds: Bounds[];

  constructor(obstacles: readonly Bounds[] = []) {
    this.occupiedBounds = [...obstacles];
  }

  clone(): LabelLayout {
    return new LabelLayout(this.occupiedBounds);
  }

  isFree(bounds: Bounds): boolean {
    const minX = bounds.minX - LABEL_CLEARANCE_PT;
    const minY = bounds.minY - LABEL_CLEARANCE_PT;
    const maxX = bounds.maxX + LABEL_CLEARANCE_PT;
    const maxY = bounds.maxY + LABEL_CLEARANCE_PT;
    // This loop runs thousands of times per drag step, and Hermes does not inline calls.
    for (let index = 0; index < this.occupiedBounds.length; index++) {
      const other = this.occupiedBounds[index];
      if (minX < other.maxX && maxX > other.minX && minY < other.maxY && maxY > other.minY) {
        return false;
      }
    }
    return true;
  }

  reserveBounds(bounds: Bounds): void {
    this.occupiedBounds.push(bounds);
  }

  /** Returns a label at the first free one of `centers` and reserves its box, or returns null. */
  placeLabel(text: string, centers: readonly ViewPoint[], style: LabelStyle): Label | null {
    for (const center of centers) {
      const label = createLabel(text, center, style);
      const bounds = getLabelBounds(label);
      if (!this.isFree(bounds)) continue;
      this.reserveBounds(bounds);
      return label;
    }
    return null;
  }
}
