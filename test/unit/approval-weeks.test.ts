import { expect, test, vi } from 'vitest';
import { describeEntries, groupByWeek, hasWarning } from '@/lib/approval-weeks';
import { march } from '../support/pay';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));

const OWNER = { assignment_id: 'a', talent_id: 'ana', talent_name: 'Ana Lima', week_starts_on: 1 };
const createTimeEntry = (work_date, fields = {}) => ({
  ...OWNER,
  kind: 'time',
  work_date,
  hours: '8.00',
  ...fields,
});
const createExpense = (amount, currency) => ({
  ...OWNER,
  kind: 'expense',
  spent_on: march(9),
  amount,
  currency,
});
const listDates = (weeks) => weeks.map((week) => week.entries.map((entry) => entry.work_date));

test('entries are grouped by week and sorted by date', () => {
  const entries = [15, 16, 9].map((dayOfMonth) => createTimeEntry(march(dayOfMonth)));
  expect(listDates(groupByWeek(entries, false))).toEqual([[march(9), march(15)], [march(16)]]);
});

test('two assignments in one week are separate groups', () => {
  const entries = [createTimeEntry(march(9)), createTimeEntry(march(9), { assignment_id: 'b' })];
  expect(groupByWeek(entries, false)).toHaveLength(2);
});

test('a week that may continue on the next page is omitted', () => {
  const entries = [createTimeEntry(march(9)), createTimeEntry(march(16))];
  expect(listDates(groupByWeek(entries, true))).toEqual([[march(9)]]);
});

test.each([
  ['12.00', false],
  ['12.01', true],
])('a day of %s hours has a warning: %s', (day_hours, expected) => {
  expect(hasWarning(createTimeEntry(march(9), { day_hours }))).toBe(expected);
});

test('a description keeps currencies apart', () => {
  const entries = [createTimeEntry(march(9)), createExpense('20.00', 'EUR'), createExpense('20.00', 'USD')];
  expect(describeEntries(entries)).toBe('8 h and €20.00 + US$20.00 in expenses from Ana Lima');
});
