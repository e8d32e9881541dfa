import { groupCarriers, type Carrier } from './carriers';
import { getLoadedStations } from './tributary-extent';
import { convertToInches } from '../../../test/fixtures/finish-fixtures';
import { convertToMm, createRectangle } from '../../../test/fixtures/structural-fixtures';
import { MemberBuilder } from '../members/member-builder';

const { vertices } = createRectangle(192, 192);

/** Returns a beam along x at mid-depth, with a joist over each end for each of spanSides. */
function createLoadedBeam(startIn: number, endIn: number, spanSides: boolean[]): Carrier {
  const y = convertToMm(96);
  const beam = new MemberBuilder('test').addBox(
    { type: 'beam', category: 'framing', material: 'southern_pine', size: '2x8' },
    { start: { x: convertToMm(startIn), y }, end: { x: convertToMm(endIn), y } },
    convertToMm(1.5),
    { min: 0, max: 184 },
  );
  const loads = [startIn, endIn].flatMap((stationIn) =>
    spanSides.map((isSpanPositive) => ({
      stationMm: convertToMm(stationIn),
      isSpanPositive,
      spanWidthMm: 1000,
      overhangWidthMm: 0,
      spanMm: 2000,
      hungDepthMm: 0,
    })),
  );
  return { ...groupCarriers([beam])[0], loads };
}

function getLoadedStationsIn(beam: Carrier): number[] {
  const { min, max } = getLoadedStations(beam, vertices, convertToMm(16));
  return [min, max].map(convertToInches);
}

test('an interior beam carries half of the joist bay beyond each end', () => {
  expect(getLoadedStationsIn(createLoadedBeam(48, 96, [true, false]))).toEqual([40, 104]);
});

test('the load of an interior beam stops at the outline', () => {
  expect(getLoadedStationsIn(createLoadedBeam(4, 192, [true, false]))).toEqual([0, 192]);
});

test('an edge beam is loaded over its own length', () => {
  expect(getLoadedStationsIn(createLoadedBeam(48, 96, [false]))).toEqual([48, 96]);
});
