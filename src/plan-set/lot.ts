import type { DeckDesign } from '../engine/design/deck-design';
import { getBounds, type Bounds } from '../engine/geometry/bounds';
import { layoutStairs } from '../engine/stairs/layout-stairs';
import { formatExactLength } from '../engine/units/format';
import { TOLERANCE_MM, type Units } from '../engine/units/units';
import type { Lot } from '../protocol/plan-details-schema';

/** `field` is the value that the user should correct. */
type LotError = { field: keyof Lot; message: string };

/** Returns the lot lines in plan coordinates. The front line, behind the house, has the least y. */
export function getLotBounds({ vertices }: DeckDesign, lot: Lot): Bounds {
  const deck = getBounds(vertices);
  const minX = deck.minX - lot.leftSetbackMm;
  const maxY = deck.maxY + lot.rearSetbackMm;
  return { minX, minY: maxY - lot.depthMm, maxX: minX + lot.widthMm, maxY };
}

/** Returns null when the deck, its stairs and their landings are all inside the lot. */
export function findLotError(design: DeckDesign, lot: Lot, units: Units): LotError | null {
  const lines = getLotBounds(design, lot);
  const parts = [
    { subject: 'The deck', points: design.vertices },
    ...layoutStairs(design).map(({ footprint, landing }) => ({
      subject: 'The stairs and their landing',
      points: [...footprint, ...landing],
    })),
  ];
  for (const { subject, points } of parts) {
    const { minX, minY, maxX, maxY } = getBounds(points);
    const overhangs = [
      { side: 'left', field: 'leftSetbackMm', lengthMm: lines.minX - minX },
      { side: 'right', field: 'widthMm', lengthMm: maxX - lines.maxX },
      { side: 'rear', field: 'rearSetbackMm', lengthMm: maxY - lines.maxY },
      { side: 'front', field: 'depthMm', lengthMm: lines.minY - minY },
    ] as const;
    const overhang = overhangs.find(({ lengthMm }) => lengthMm > TOLERANCE_MM);
    if (overhang) {
      const distance = formatExactLength(overhang.lengthMm, units);
      return {
        field: overhang.field,
        message: `${subject} would cross the ${overhang.side} lot line by ${distance}`,
      };
    }
  }
  return null;
}
