import { MM_PER_INCH, type Units } from '../../engine/units/units';

/** `label` is, for example, `1/4" = 1'-0"` or `1:50`. */
export type DrawingScale = { label: string; pointsPerMm: number };

const POINTS_PER_INCH = 72;
const FULL_SIZE_POINTS_PER_MM = POINTS_PER_INCH / MM_PER_INCH;
const INCHES_PER_FOOT = 12;

function createScale(label: string, ratio: number): DrawingScale {
  return { label, pointsPerMm: FULL_SIZE_POINTS_PER_MM / ratio };
}

/** The inches of paper that represent one foot, and the resulting ratio. */
// prettier-ignore
const ARCHITECT_RATIOS: [inches: string, ratio: number][] = [
  ['3', 4], ['1 1/2', 8], ['1', 12], ['3/4', 16], ['1/2', 24], ['3/8', 32],
  ['1/4', 48], ['3/16', 64], ['1/8', 96], ['3/32', 128], ['1/16', 192],
];
const ENGINEER_FEET_PER_INCH = [10, 20, 30, 40, 50, 60, 100, 200, 300, 400, 500];
const METRIC_RATIOS = [
  5, 10, 15, 20, 25, 30, 40, 50, 75, 100, 125, 150, 200, 250, 300, 400, 500, 750, 1000, 1250, 2000,
  2500, 5000,
];

/** Largest first. */
const STANDARD_SCALES: Record<Units, DrawingScale[]> = {
  imperial: [
    ...ARCHITECT_RATIOS.map(([inches, ratio]) => createScale(`${inches}" = 1'-0"`, ratio)),
    ...ENGINEER_FEET_PER_INCH.map((feet) =>
      createScale(`1" = ${feet}'-0"`, feet * INCHES_PER_FOOT),
    ),
  ].sort((a, b) => b.pointsPerMm - a.pointsPerMm),
  metric: METRIC_RATIOS.map((ratio) => createScale(`1:${ratio}`, ratio)),
};

/** Returns the largest standard scale of at most `maxPointsPerMm`. The smallest fits the largest lot. */
export function selectScale(maxPointsPerMm: number, units: Units): DrawingScale {
  const scales = STANDARD_SCALES[units];
  return (
    scales.find(({ pointsPerMm }) => pointsPerMm <= maxPointsPerMm) ?? scales[scales.length - 1]
  );
}
