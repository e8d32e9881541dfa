import { deadLoadSchema } from './dead-load-schema';

test.each(['15', ' 15 ', '15 PSF', '15.0'])('deadLoadSchema parses %j as 15', (text) => {
  expect(deadLoadSchema.parse(text)).toBe(15);
});

test.each(['', '9', '31', '12.5', '15 kg', '1e1'])('deadLoadSchema rejects %j', (text) => {
  expect(deadLoadSchema.safeParse(text).error.issues[0].message).toBe(
    'Enter a whole number from 10 to 30 psf',
  );
});
