import { extractCode } from './extract-code';

test.each([
  ['12', '123', '123'],
  ['123', '12', '12'],
  ['12', '12a', '12'],
  ['123456', '1234567', '123456'],
  ['', '654 321', '654321'],
  ['', 'Your code is 654321. It expires in 10 minutes.', '654321'],
  ['12', '12654-321', '654321'],
])('extractCode(%j, %j) returns %j', (previousCode, text, expected) => {
  expect(extractCode(previousCode, text)).toBe(expected);
});
