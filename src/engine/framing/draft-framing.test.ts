import { generateDraftFraming, generateFraming } from './generate-framing';
import { SHAPES } from '../design/deck-design';
import { createDesign } from '../sizing/create-design';

/** A brace can add a block, so blocking is excluded too. */
function omitBracing(members) {
  return members.filter(({ type }) => type !== 'brace' && type !== 'blocking');
}

test.each(SHAPES)(
  'generateDraftFraming positions the members of a %s deck as generateFraming does',
  (shape) => {
    const design = createDesign({ shape, attachment: 'freestanding' });
    expect(omitBracing(generateDraftFraming(design).members)).toEqual(
      omitBracing(generateFraming(design).members),
    );
  },
);
