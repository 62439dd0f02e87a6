import { getAvailabilityOffer } from '@shoal/core/rules/availability';
import { isExpiringSoon } from '@shoal/core/rules/certifications';
import { describe, expect, test } from 'vitest';

describe('getAvailabilityOffer for an assignment that ends on 2027-03-31', () => {
  const END_DATE = '2027-03-31';

  test.each([
    [null, '2027-01-01', 'hired'],
    ['2027-03-31', '2027-03-16', 'hired'],
    ['2027-03-31', '2027-03-17', 'ending'],
    ['2027-06-01', '2027-03-31', 'ending'],
  ])('profileDate %s on %s gets an offer with reason %s', (profileDate, today, reason) => {
    expect(getAvailabilityOffer(profileDate, END_DATE, today)).toEqual({
      available_from: '2027-04-01',
      reason,
    });
  });

  test.each([
    ['the profile date is already correct', '2027-04-01', '2027-03-17'],
    ['the profile date is later and the end is not near', '2027-06-01', '2027-01-01'],
    ['the assignment has ended', null, '2027-04-01'],
  ])('returns null when %s', (_, profileDate, today) => {
    expect(getAvailabilityOffer(profileDate, END_DATE, today)).toBeNull();
  });
});

test.each([
  ['2026-12-31', false],
  ['2027-01-01', true],
  ['2027-01-31', true],
  ['2027-02-01', false],
  [null, false],
])('isExpiringSoon on 2027-01-01 for expires_on %s is %s', (expires_on, expected) => {
  expect(isExpiringSoon({ expires_on }, '2027-01-01')).toBe(expected);
});
