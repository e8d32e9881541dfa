import type { EditResult } from '../../editor/edit-result';
import type { EditTarget } from '../../editor/hit-test';
import { scaleOutline, setEdgeLength } from '../../editor/outline-edits';
import { getMaxStairWidthMm, setStairWidth } from '../../editor/stair-edits';
import type { DeckDesign } from '../../engine/design/deck-design';
import { STAIR_WIDTH_RANGE_MM, type InputRange } from '../../engine/design/limits';
import { getEdges } from '../../engine/geometry/polygon';
import { getAcrossFlatsMm } from '../../engine/geometry/regular-polygon';

/** The length that the user can type for a selection. */
type LengthSubject = {
  label: string;
  lengthMm: number;
  range: InputRange;
  setLength: (lengthMm: number) => EditResult;
};

/** The limits of an outline depend on its other edges, so its edit reports them. */
const OUTLINE_RANGE_MM: InputRange = { min: 0, max: Infinity };

/** A vertex has a length only in a regular shape, where it stands for the whole outline. */
export function getLengthSubject(design: DeckDesign, { type, index }: EditTarget): LengthSubject {
  switch (type) {
    case 'edge':
      return {
        label: 'Edge length',
        lengthMm: getEdges(design.vertices)[index].lengthMm,
        range: OUTLINE_RANGE_MM,
        setLength: (lengthMm) => setEdgeLength(design, index, lengthMm),
      };
    case 'stair':
      return {
        label: 'Stair width',
        lengthMm: design.properties.stairs[index].widthMm,
        range: { min: STAIR_WIDTH_RANGE_MM.min, max: getMaxStairWidthMm(design, index) },
        setLength: (widthMm) => ({ design: setStairWidth(design, index, widthMm), error: null }),
      };
    case 'vertex': {
      const acrossFlatsMm = getAcrossFlatsMm(design.vertices);
      return {
        label: 'Width across',
        lengthMm: acrossFlatsMm,
        range: OUTLINE_RANGE_MM,
        setLength: (widthMm) => scaleOutline(design, widthMm / acrossFlatsMm),
      };
    }
  }
}
