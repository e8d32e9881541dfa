import { EMPTY_PLAN_DETAILS, planDetailsSchema } from './plan-details-schema';

const LOT = { widthMm: 18_000, depthMm: 33_000, leftSetbackMm: 5000, rearSetbackMm: 10_000 };

test.each(Object.keys(LOT))('rejects a lot whose %s is 1e300', (field) => {
  const details = { ...EMPTY_PLAN_DETAILS, lot: { ...LOT, [field]: 1e300 } };
  expect(planDetailsSchema.safeParse(details).error?.issues).toMatchObject([
    { path: ['lot', field] },
  ]);
});
