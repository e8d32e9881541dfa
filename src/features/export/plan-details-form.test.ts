import { createFormSchema, getFormValues, type PlanDetailsFormValues } from './plan-details-form';
import { createSizedDesign, SAMPLE_PLAN_DETAILS } from '../../../test/fixtures/plan-set-fixtures';

const schema = createFormSchema(createSizedDesign(), 'imperial');
const validValues = getFormValues(SAMPLE_PLAN_DETAILS, 'imperial');

function parseLot(lot: Partial<PlanDetailsFormValues['lot']>, hasLot = true) {
  return schema.safeParse({ ...validValues, hasLot, lot: { ...validValues.lot, ...lot } });
}

test('lengths are converted to mm', () => {
  expect(parseLot({ widthMm: '50 ft 6 in' }).data?.lot?.widthMm).toBeCloseTo(15392.4);
});

test('a deck that touches a lot line is accepted', () => {
  expect(parseLot({ widthMm: '16', leftSetbackMm: '0' }).success).toBe(true);
});

test.each([
  ['widthMm', '30', `The deck would cross the right lot line by 4'-0"`],
  ['depthMm', '40', `The deck would cross the front lot line by 7'-0"`],
  ['rearSetbackMm', '6', `The stairs and their landing would cross the rear lot line by 2'-1"`],
  ['widthMm', '', 'Enter a length, like 12 ft 6 in'],
  ['depthMm', '2001', 'Enter 0 in to 2000 ft'],
])('%s of "%s" is refused', (field, text, message) => {
  expect(parseLot({ [field]: text }).error?.issues).toMatchObject([
    { path: ['lot', field], message },
  ]);
});

test('lot texts are ignored when hasLot is false', () => {
  expect(parseLot({ widthMm: 'wide' }, false).data?.lot).toBeNull();
});

test('a client of 121 characters is refused', () => {
  expect(schema.safeParse({ ...validValues, client: 'a'.repeat(121) }).error?.issues).toMatchObject(
    [{ path: ['client'], message: 'Use 120 characters or fewer' }],
  );
});
