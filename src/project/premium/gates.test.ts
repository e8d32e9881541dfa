import { isNextProjectGated } from './gates';

test.each([
  { projectCount: 0, expected: false },
  { projectCount: 1, expected: false },
  { projectCount: 2, expected: true },
  { projectCount: 5, expected: true },
])(
  'isNextProjectGated returns $expected for $projectCount projects',
  ({ projectCount, expected }) => {
    expect(isNextProjectGated(projectCount)).toBe(expected);
  },
);
