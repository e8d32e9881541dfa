import type { Zone } from '../framing/framing';
import { clipLineToPolygon, type Interval } from '../geometry/clipping';
import { getPerpendicular } from '../geometry/point';
import type { FramingMember } from '../members/member';
import { TOLERANCE_MM } from '../units/units';

/** The decked space between two adjacent joists. spacingMm is measured on center. */
type JoistBay = { joists: FramingMember[]; spacingMm: number };

/** min and max are measured along the zone's joist direction, and offsetMm across it. */
type JoistLine = Interval & { member: FramingMember; offsetMm: number };

/** Joists that face each other for less than this only pass the same angled rim. */
const MIN_BAY_LENGTH_MM = 300;

function projectJoists({ joistDirection }: Zone, joists: readonly FramingMember[]): JoistLine[] {
  const { x, y } = joistDirection;
  const lines: JoistLine[] = [];
  joists.forEach((member) => {
    const { x: startX, y: startY } = member.start;
    const { x: endX, y: endY } = member.end;
    const offsetMm = x * startY - y * startX;
    if (Math.abs(x * endY - y * endX - offsetMm) > TOLERANCE_MM) return;
    const startMm = x * startX + y * startY;
    const endMm = x * endX + y * endY;
    lines.push({ member, offsetMm, min: Math.min(startMm, endMm), max: Math.max(startMm, endMm) });
  });
  return lines.sort((a, b) => a.offsetMm - b.offsetMm);
}

function findNextLine(lines: JoistLine[], lineIndex: number): JoistLine | null {
  const { min, max } = lines[lineIndex];
  for (let index = lineIndex + 1; index < lines.length; index++) {
    const next = lines[index];
    if (next.min < max - TOLERANCE_MM && next.max > min + TOLERANCE_MM) return next;
  }
  return null;
}

/** Returns false when the space between the two lines leaves the zone, as across a notch. */
function isBayInZone(zone: Zone, line: JoistLine, next: JoistLine): boolean {
  const startMm = Math.max(line.min, next.min);
  const endMm = Math.min(line.max, next.max);
  if (endMm - startMm < MIN_BAY_LENGTH_MM) return false;
  const stationMm = (startMm + endMm) / 2;
  return clipLineToPolygon(zone.vertices, getPerpendicular(zone.joistDirection), -stationMm).some(
    ({ min, max }) => min <= line.offsetMm && next.offsetMm <= max,
  );
}

/** Returns the bays of `zone`. A bay up to layoutSpacingMm wide is always decked. */
export function measureJoistBays(
  zone: Zone,
  joists: readonly FramingMember[],
  layoutSpacingMm: number,
): JoistBay[] {
  const lines = projectJoists(zone, joists);
  const bays: JoistBay[] = [];
  lines.forEach((line, index) => {
    const next = findNextLine(lines, index);
    if (!next) return;
    const spacingMm = next.offsetMm - line.offsetMm;
    if (spacingMm <= layoutSpacingMm + TOLERANCE_MM || isBayInZone(zone, line, next)) {
      bays.push({ joists: [line.member, next.member], spacingMm });
    }
  });
  return bays;
}
