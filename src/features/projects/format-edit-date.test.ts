import { formatEditDate } from './format-edit-date';

test.each([
  ['2027-01-09T00:05', 'Today'],
  ['2027-01-08T23:55', 'Yesterday'],
  ['2027-01-03T12:00', 'Jan 3'],
  ['2026-12-19T12:00', 'Dec 19, 2026'],
])('formatEditDate formats %s as %s', (editDate, expected) => {
  expect(formatEditDate(new Date(editDate), new Date('2027-01-09T08:00'))).toBe(expected);
});
