import { createLengthSchema } from './length-schema';

const RANGE = { min: 254, max: 6096 };

test('createLengthSchema converts text to mm', () => {
  expect(createLengthSchema('imperial', RANGE).parse(`2'6`)).toBeCloseTo(762);
});

test('createLengthSchema accepts a limit as it is displayed', () => {
  expect(createLengthSchema('metric', RANGE).parse('0.25 m')).toBe(254);
});

test.each([
  ['9 in', 'Enter 10 in to 20 ft'],
  ['21', 'Enter 10 in to 20 ft'],
  ['', 'Enter a length, like 12 ft 6 in'],
  ['-4', 'A length cannot be negative'],
])('createLengthSchema rejects %j with %j', (text, expectedMessage) => {
  const { error } = createLengthSchema('imperial', RANGE).safeParse(text);
  expect(error.issues[0].message).toBe(expectedMessage);
});
