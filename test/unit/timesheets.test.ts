import { copyPreviousWeek, getWeekStatus } from '@shoal/core/rules/timesheets';
import { describe, expect, test } from 'vitest';
import { buildWeek, findUnresolvedEntry } from '@/lib/week';
import { march, SPRING } from '../support/pay';

const ASSIGNMENT = {
  ...SPRING,
  id: 'assignment',
  talent_id: 'talent',
  hourly_rate: '10.03',
  rates: [],
  overtime: null,
  currency: 'EUR',
  week_starts_on: 1,
};

const createHours = (dayOfMonth, hours, status = 'draft') => ({
  work_date: march(dayOfMonth),
  hours,
  status,
});
const createItems = (entries) =>
  entries.map((entry) => ({
    entry: { assignment_id: 'assignment', entered_by: 'talent', ...entry },
    isCounted: true,
  }));

/** Builds the week of 9 March, as seen on Wednesday 11 March. */
const buildTestWeek = (entries, terms = {}) =>
  buildWeek({ ...ASSIGNMENT, ...terms }, createItems(entries), march(11), march(11));

describe('copyPreviousWeek', () => {
  test('sums the entries of a day', () => {
    const entries = [createHours(2, '4.00'), createHours(2, '3.50')];
    expect(copyPreviousWeek([march(9)], entries)).toEqual([{ work_date: march(9), hours: '7.50' }]);
  });

  test('skips a day that already has hours', () => {
    expect(copyPreviousWeek([march(9)], [createHours(2, '8.00'), createHours(9, '1.00')])).toEqual([]);
  });

  test('does not copy rejected hours', () => {
    expect(copyPreviousWeek([march(9)], [createHours(2, '8.00', 'rejected')])).toEqual([]);
  });
});

test('the week status is that of the entry furthest from approval', () => {
  expect(getWeekStatus([{ status: 'approved' }, { status: 'draft' }, { status: 'submitted' }])).toBe('draft');
});

describe('buildWeek', () => {
  test('offers to copy only the days up to today', () => {
    const week = buildTestWeek([2, 3, 4, 5, 6].map((dayOfMonth) => createHours(dayOfMonth, '8.00')));
    expect(week.copyableHours.map(({ work_date }) => work_date)).toEqual([march(9), march(10), march(11)]);
  });

  test('7.5 h at 10.03 pays 75.23', () => {
    expect(buildTestWeek([createHours(9, '7.50')]).pay.pay).toBe('75.23');
  });

  test('splits regular and overtime hours', () => {
    const overtime = { daily_hours: '8', weekly_hours: null, multiplier: '1.5' };
    const week = buildTestWeek([createHours(9, '10.00')], { hourly_rate: '20.00', overtime });
    expect(week.pay).toMatchObject({ regular_hours: '8.00', overtime_hours: '2.00', pay: '220.00' });
  });

  test('excludes rejected hours from the totals', () => {
    expect(buildTestWeek([createHours(9, '8.00', 'rejected'), createHours(9, '2.00')]).pay.hours).toBe(
      '2.00',
    );
  });

  test('totals expenses per currency', () => {
    const totals = [
      { amount: '20.00', currency: 'EUR' },
      { amount: '20.00', currency: 'USD' },
    ];
    const expenses = totals.map((money) => ({ ...money, spent_on: march(9), status: 'draft' }));
    expect(buildTestWeek(expenses).expenseTotals).toEqual(totals);
  });

  test('does not offer to recall an entry that staff created', () => {
    expect(
      buildTestWeek([{ ...createHours(9, '8.00', 'submitted'), entered_by: 'staff' }]).recallableEntries,
    ).toEqual([]);
  });
});

test("findUnresolvedEntry finds a past week's draft", () => {
  const entries = [createHours(2, '8.00'), createHours(3, '8.00', 'approved')];
  expect(findUnresolvedEntry(buildTestWeek(entries), createItems(entries), march(11))).toMatchObject(
    entries[0],
  );
});
