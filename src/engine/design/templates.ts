import type { Attachment, DeckDesign, Shape } from './deck-design';
import { DEFAULT_PROPERTIES } from './default-properties';
import { getBounds } from '../geometry/bounds';
import type { Point } from '../geometry/point';
import { MM_PER_FOOT, MM_PER_INCH, TOLERANCE_MM, type Units } from '../units/units';

export type TemplateSize = { widthMm: number; depthMm: number };

/** For a regular shape, widthMm is the distance across the flats and depthMm is ignored. */
export type TemplateOptions = { shape: Shape; attachment: Attachment } & Partial<TemplateSize>;

type Coordinates = [x: number, y: number];

type Template = {
  defaultSizeFt: [width: number, depth: number];
  houseEdgeIndexes: number[];
  createOutline: (widthMm: number, depthMm: number) => Coordinates[];
};

/** A metric project uses 300 mm for each foot of a default size. */
const METRIC_MODULE_MM = 300;
const MODULES_MM = [MM_PER_FOOT, MM_PER_FOOT / 2, METRIC_MODULE_MM, 100, MM_PER_INCH];
const FALLBACK_MODULE_MM = 10;
const MIN_MODULE_COUNT = 6;

/**
 * Returns about `fraction` of `lengthMm`, rounded to the largest module that divides `lengthMm`.
 */
function getRoundedFraction(lengthMm: number, fraction: number): number {
  const moduleMm =
    MODULES_MM.find((candidateMm) => {
      const count = Math.round(lengthMm / candidateMm);
      return count >= MIN_MODULE_COUNT && Math.abs(count * candidateMm - lengthMm) <= TOLERANCE_MM;
    }) ?? FALLBACK_MODULE_MM;
  return Math.round((lengthMm * fraction) / moduleMm) * moduleMm;
}

function createRectangleOutline(widthMm: number, depthMm: number): Coordinates[] {
  return [
    [0, 0],
    [widthMm, 0],
    [widthMm, depthMm],
    [0, depthMm],
  ];
}

function createLOutline(widthMm: number, depthMm: number): Coordinates[] {
  const cornerX = getRoundedFraction(widthMm, 14 / 22);
  const cornerY = getRoundedFraction(depthMm, 9 / 14);
  return [
    [0, 0],
    [widthMm, 0],
    [widthMm, cornerY],
    [cornerX, cornerY],
    [cornerX, depthMm],
    [0, depthMm],
  ];
}

function createUOutline(widthMm: number, depthMm: number): Coordinates[] {
  const leftX = getRoundedFraction(widthMm, 8 / 26);
  const rightX = widthMm - leftX;
  const notchY = getRoundedFraction(depthMm, 1 / 2);
  return [
    [0, 0],
    [widthMm, 0],
    [widthMm, depthMm],
    [rightX, depthMm],
    [rightX, notchY],
    [leftX, notchY],
    [leftX, depthMm],
    [0, depthMm],
  ];
}

/** The corner of the house is vertex 1. */
function createWraparoundOutline(widthMm: number, depthMm: number): Coordinates[] {
  const cornerX = getRoundedFraction(widthMm, 16 / 24);
  const cornerY = getRoundedFraction(depthMm, 10 / 18);
  return [
    [0, cornerY],
    [cornerX, cornerY],
    [cornerX, 0],
    [widthMm, 0],
    [widthMm, depthMm],
    [0, depthMm],
  ];
}

function createChamferedOutline(widthMm: number, depthMm: number): Coordinates[] {
  const chamferMm = getRoundedFraction(Math.min(widthMm, depthMm), 4 / 14);
  return [
    [0, 0],
    [widthMm, 0],
    [widthMm, depthMm - chamferMm],
    [widthMm - chamferMm, depthMm],
    [chamferMm, depthMm],
    [0, depthMm - chamferMm],
  ];
}

/** Edge 0 is parallel to x at y = 0. */
function createRegularOutline(vertexCount: number, acrossFlatsMm: number): Coordinates[] {
  const halfStepRad = Math.PI / vertexCount;
  const radiusMm = acrossFlatsMm / 2 / Math.cos(halfStepRad);
  const vertices = Array.from({ length: vertexCount }, (_, index): Point => {
    const angleRad = (2 * index - 1) * halfStepRad;
    return { x: radiusMm * Math.sin(angleRad), y: -radiusMm * Math.cos(angleRad) };
  });
  const { minX, minY } = getBounds(vertices);
  return vertices.map(({ x, y }) => [x - minX, y - minY]);
}

const TEMPLATES: Record<Shape, Template> = {
  straight: {
    defaultSizeFt: [16, 12],
    houseEdgeIndexes: [0],
    createOutline: createRectangleOutline,
  },
  freestanding: {
    defaultSizeFt: [16, 12],
    houseEdgeIndexes: [],
    createOutline: createRectangleOutline,
  },
  l: { defaultSizeFt: [22, 14], houseEdgeIndexes: [0], createOutline: createLOutline },
  u: { defaultSizeFt: [26, 16], houseEdgeIndexes: [0], createOutline: createUOutline },
  wraparound: {
    defaultSizeFt: [24, 18],
    houseEdgeIndexes: [0, 1],
    createOutline: createWraparoundOutline,
  },
  custom: { defaultSizeFt: [20, 14], houseEdgeIndexes: [0], createOutline: createChamferedOutline },
  octagon: {
    defaultSizeFt: [12, 12],
    houseEdgeIndexes: [0],
    createOutline: (widthMm) => createRegularOutline(8, widthMm),
  },
  gazebo: {
    defaultSizeFt: [12, 12],
    houseEdgeIndexes: [0],
    createOutline: (widthMm) => createRegularOutline(6, widthMm),
  },
};

export function isRegularShape(shape: Shape): boolean {
  return shape === 'octagon' || shape === 'gazebo';
}

export function getDefaultAttachment(shape: Shape): Attachment {
  return shape === 'freestanding' || isRegularShape(shape) ? 'freestanding' : 'house';
}

export function getDefaultSize(shape: Shape, units: Units): TemplateSize {
  const [widthFt, depthFt] = TEMPLATES[shape].defaultSizeFt;
  const moduleMm = units === 'metric' ? METRIC_MODULE_MM : MM_PER_FOOT;
  return { widthMm: widthFt * moduleMm, depthMm: depthFt * moduleMm };
}

/** Returns the template's outline with default properties: not validated, not sized, no stairs. */
export function createTemplateDesign(options: TemplateOptions): DeckDesign {
  const { shape } = options;
  const defaultSize = getDefaultSize(shape, 'imperial');
  const { widthMm = defaultSize.widthMm, depthMm = defaultSize.depthMm } = options;
  const attachment = shape === 'freestanding' ? 'freestanding' : options.attachment;
  const template = TEMPLATES[shape];
  return {
    shape,
    attachment,
    vertices: template.createOutline(widthMm, depthMm).map(([x, y]) => ({ x, y })),
    houseEdgeIndexes: attachment === 'house' ? [...template.houseEdgeIndexes] : [],
    properties: DEFAULT_PROPERTIES,
  };
}
