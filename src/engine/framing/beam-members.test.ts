import { createFreeEnd } from './beam';
import { addBeamMembers } from './beam-members';
import { createFrameSettings } from './frame-settings';
import { getLengthsIn } from '../../../test/fixtures/framing-fixtures';
import { convertToMm, createProperties } from '../../../test/fixtures/structural-fixtures';
import { MemberBuilder } from '../members/member-builder';

/** Returns the piece lengths of a two-ply beam, one ply after the other. */
function getPieceLengthsIn(beamLengthIn: number, postPositionsIn: number[]): number[] {
  const beam = {
    start: createFreeEnd({ x: 0, y: 0 }),
    end: createFreeEnd({ x: convertToMm(beamLengthIn), y: 0 }),
    direction: { x: 1, y: 0 },
    spanDirection: null,
  };
  const posts = postPositionsIn.map((positionIn) => ({
    center: { x: convertToMm(positionIn), y: 0 },
    widthDirection: { x: 0, y: 1 },
  }));
  const builder = new MemberBuilder('test');
  addBeamMembers(builder, { beam, posts }, createFrameSettings(createProperties({ beamPlies: 2 })));
  return getLengthsIn(builder.members);
}

// Source: https://www.decks.com/how-to/articles/how-to-splice-a-deck-beam-over-a-support-post
test('the plies of a 30 ft beam are spliced over different posts', () => {
  expect(getPieceLengthsIn(360, [0, 120, 240, 360])).toEqual([120, 240, 240, 120]);
});

test('a beam of exactly 20 ft is not spliced', () => {
  expect(getPieceLengthsIn(240, [12, 84, 156, 228])).toEqual([240, 240]);
});

test('no ply is spliced over a post with a cantilever beyond it, even to stagger the splices', () => {
  expect(getPieceLengthsIn(250, [12, 125, 238])).toEqual([125, 125, 125, 125]);
});
