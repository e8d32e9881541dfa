import { getMaxBeamSpanMm } from './beam-limits';
import { getMaxDeckingSpanMm } from './decking-limits';
import { getMaxFootingAreaMm2, selectFootingSize } from './footing-limits';
import { getMaxJoistCantileverMm, getMaxJoistSpanMm } from './joist-limits';
import { getMaxLedgerFastenerSpacingMm } from './ledger-limits';
import { getMaxPostHeightMm } from './post-limits';
import { getMaxStringerSpanMm } from './stringer-limits';
import {
  convertToInches,
  convertToMm,
  createProperties,
} from '../../../test/fixtures/structural-fixtures';
import { LIVE_LOADS_PSF, SOIL_BEARINGS_PSF, type DeckProperties } from '../design/deck-design';
import { MM2_PER_SQUARE_FOOT } from '../units/units';

type Changes = Partial<DeckProperties>;
type LookupCase = [title: string, changes: Changes, input: number, expectedIn: number | null];

function convertLimit(limitMm: number | null): number | null {
  return limitMm === null ? null : convertToInches(limitMm);
}

describe('getMaxJoistSpanMm', () => {
  test.each<[string, Changes, number]>([
    ['reads southern pine 2x8 at 16 in', {}, 142],
    ['reads the fir group at 24 in', { species: 'spf', joistSpacingMm: 610 }, 109],
    [
      'reads the redwood group at 12 in',
      { species: 'cedar', joistSize: '2x12', joistSpacingMm: 305 },
      209,
    ],
    ['uses the 60 psf snow row for 50 psf live load', { liveLoadPsf: 50 }, 124],
    ['reduces the 118 in of the 70 psf snow row for 60 psf live load', { liveLoadPsf: 60 }, 117],
    ['divides by the square root of the load ratio', { deadLoadPsf: 20 }, 129],
    ['treats a dead load below 10 psf as 10 psf', { deadLoadPsf: 5 }, 142],
  ])('%s', (_title, changes, expectedIn) => {
    expect(convertToInches(getMaxJoistSpanMm(createProperties(changes)))).toBe(expectedIn);
  });
});

describe('getMaxJoistCantileverMm', () => {
  test.each<LookupCase>([
    ['reads a column', {}, 120, 30],
    ['interpolates between columns', {}, 132, 28.5],
    ['caps the first column at a quarter of the back span', {}, 40, 10],
    ['reads the last numeric column within 1 mm', {}, 144.03, 27],
    ['returns 0 between a number and a null cell', {}, 145, 0],
    ['returns 0 above the last column', { joistSize: '2x12' }, 217, 0],
    ['divides by the square root of the load ratio', { deadLoadPsf: 20 }, 120, 27],
  ])('%s', (_title, changes, backSpanIn, expectedIn) => {
    const limitMm = getMaxJoistCantileverMm(createProperties(changes), convertToMm(backSpanIn));
    expect(convertLimit(limitMm)).toBe(expectedIn);
  });
});

describe('getMaxBeamSpanMm', () => {
  test.each<LookupCase>([
    ['reads the column at 4/3 of the tributary width', {}, 108, 88],
    ['interpolates and rounds down', {}, 117, 84],
    ['uses the first column below it', {}, 20, 124],
    ['reads the last column', {}, 162, 72],
    ['returns null above the last column', {}, 163, null],
    ['uses the 60 psf snow row for 50 psf live load', { liveLoadPsf: 50 }, 108, 79],
    ['multiplies the effective span by the load ratio', { deadLoadPsf: 20 }, 90, 88],
  ])('%s', (_title, changes, tributaryWidthIn, expectedIn) => {
    const limitMm = getMaxBeamSpanMm(createProperties(changes), convertToMm(tributaryWidthIn));
    expect(convertLimit(limitMm)).toBe(expectedIn);
  });
});

describe('getMaxPostHeightMm', () => {
  test.each<LookupCase>([
    ['reads a column', {}, 60, 132],
    ['uses the next larger column', {}, 61, 113],
    [
      'uses the calculated height where it is below the tabulated 158 in',
      { species: 'cedar' },
      40,
      138,
    ],
    ['uses the row whose number equals the live load', { liveLoadPsf: 50 }, 60, 118],
    ['scales the area by the dead load', { deadLoadPsf: 20 }, 51, 113],
    ['returns null for a null cell', { species: 'cedar' }, 101, null],
    ['returns null above 160 sq ft', { postSize: '8x8' }, 161, null],
  ])('%s', (_title, changes, areaSqFt, expectedIn) => {
    const properties = createProperties({ postSize: '4x4', ...changes });
    expect(convertLimit(getMaxPostHeightMm(properties, areaSqFt * MM2_PER_SQUARE_FOOT))).toBe(
      expectedIn,
    );
  });
});

describe('selectFootingSize', () => {
  test.each<LookupCase>([
    ['reads a column', {}, 40, 16],
    ['uses the next larger column', {}, 41, 19],
    ['selects the row by live load and soil', { liveLoadPsf: 60, soilBearingPsf: 3000 }, 40, 14],
    ['scales the area by the dead load', { deadLoadPsf: 20 }, 34, 19],
    ['returns the largest footing above 160 sq ft', {}, 200, 31],
  ])('%s', (_title, changes, areaSqFt, expectedIn) => {
    const { diameterMm } = selectFootingSize(
      createProperties(changes),
      areaSqFt * MM2_PER_SQUARE_FOOT,
    );
    expect(convertToInches(diameterMm)).toBe(expectedIn);
  });
});

describe('getMaxFootingAreaMm2', () => {
  test.each([
    [19, 6, 60],
    [18.9, 6, 40],
    [31, 6, 60],
    [48, 24, 160],
    [7, 6, 0],
  ])(
    'allows a footing %d in wide and %d in thick %d sq ft',
    (diameterIn, thicknessIn, expectedSqFt) => {
      const footing = {
        diameterMm: convertToMm(diameterIn),
        thicknessMm: convertToMm(thicknessIn),
      };
      expect(getMaxFootingAreaMm2(createProperties(), footing) / MM2_PER_SQUARE_FOOT).toBeCloseTo(
        expectedSqFt,
      );
    },
  );

  test.each(LIVE_LOADS_PSF)(
    'covers the area of every footing selected at %d psf',
    (liveLoadPsf) => {
      for (const soilBearingPsf of SOIL_BEARINGS_PSF) {
        const properties = createProperties({ liveLoadPsf, soilBearingPsf });
        for (let areaSqFt = 0.5; areaSqFt < 160; areaSqFt += 5) {
          const areaMm2 = areaSqFt * MM2_PER_SQUARE_FOOT;
          const footing = selectFootingSize(properties, areaMm2);
          expect(getMaxFootingAreaMm2(properties, footing)).toBeGreaterThan(areaMm2);
        }
      }
    },
  );
});

describe('getMaxLedgerFastenerSpacingMm', () => {
  test.each<LookupCase>([
    ['reads a column', {}, 144, 15],
    ['interpolates and rounds down', {}, 132, 16],
    ['uses the 60 psf snow row for 50 psf live load', { liveLoadPsf: 50 }, 144, 12],
    ['multiplies the joist span by the load ratio', { deadLoadPsf: 20 }, 120, 15],
    ['returns null above the last column', {}, 217, null],
  ])('%s', (_title, changes, joistSpanIn, expectedIn) => {
    const limitMm = getMaxLedgerFastenerSpacingMm(
      createProperties(changes),
      convertToMm(joistSpanIn),
    );
    expect(convertLimit(limitMm)).toBe(expectedIn);
  });
});

describe('getMaxDeckingSpanMm', () => {
  test.each([
    ['wood_5_4', 0, 16],
    ['wood_5_4', 45, 12],
    ['wood_2x6', 0, 24],
    ['wood_2x6', -45, 24],
    ['composite', 0, 16],
    ['composite', -45, 12],
  ] as const)('limits %s at %d degrees to %d in', (deckingType, deckingAngleDeg, expectedIn) => {
    const properties = createProperties({ deckingType, deckingAngleDeg });
    expect(convertToInches(getMaxDeckingSpanMm(properties))).toBe(expectedIn);
  });
});

describe('getMaxStringerSpanMm', () => {
  test.each([
    [40, 10, 72],
    [60, 10, 60],
    [60, 30, 53],
  ] as const)(
    'limits a stringer at %d + %d psf to %d in',
    (liveLoadPsf, deadLoadPsf, expectedIn) => {
      expect(convertToInches(getMaxStringerSpanMm({ liveLoadPsf, deadLoadPsf }))).toBe(expectedIn);
    },
  );
});
