import { instant } from '@shoal/core/contract/fields';
import { expect, test } from 'vitest';

test.each([
  ['2027-01-09 07:27:51+00', '2027-01-09T07:27:51.000Z'],
  ['2027-01-09 07:27:51.5+00', '2027-01-09T07:27:51.500Z'],
  ['2027-01-09 07:27:51.012+00', '2027-01-09T07:27:51.012Z'],
  ['2027-01-09 07:27:51.999999+00', '2027-01-09T07:27:51.999Z'],
  ['2027-01-09 07:27:51+05:30', '2027-01-09T01:57:51.000Z'],
  ['2027-01-09T07:27:51.5+00:00', '2027-01-09T07:27:51.500Z'],
  [new Date('2027-01-09T07:27:51Z'), '2027-01-09T07:27:51.000Z'],
])('the instant %s is sent as %s', (value, expected) => {
  expect(instant.parse(value)).toBe(expected);
});

test('an invalid instant is a validation issue, not an exception', () => {
  expect(instant.safeParse('soon').success).toBe(false);
});
