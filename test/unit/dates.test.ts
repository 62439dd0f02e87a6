import { assignmentStatus } from '@shoal/core/rules/assignments';
import {
  addDays,
  dateIn,
  daysBetween,
  getWeekIndex,
  isTimeZone,
  MONDAY,
  weekDays,
  weekStart,
} from '@shoal/core/rules/dates';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

test('a week across a clock change has seven days, each once', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  expect(weekDays('2026-03-29', MONDAY)).toEqual([23, 24, 25, 26, 27, 28, 29].map((day) => `2026-03-${day}`));
});

test('a week holds its date and begins on the first day, in any zone', () => {
  const zones = fc.constantFrom('America/Denver', 'Pacific/Apia', 'America/Sao_Paulo', 'Australia/Lord_Howe');
  fc.assert(
    fc.property(zones, fc.nat(20_000), fc.nat(6), (zone, offset, firstDay) => {
      vi.stubEnv('TZ', zone);
      const date = addDays('2000-01-01', offset);
      const week = weekDays(date, firstDay);
      expect(daysBetween('2000-01-01', date)).toBe(offset);
      expect(week).toContain(date);
      expect(week.map((day) => (new Date(day).getUTCDay() - firstDay + 7) % 7)).toEqual([
        0, 1, 2, 3, 4, 5, 6,
      ]);
    }),
  );
});

test('the date of an instant depends on the zone', () => {
  const instant = new Date('2026-03-10T03:00:00Z');
  expect(dateIn('America/Denver', instant)).toBe('2026-03-09');
  expect(dateIn('Asia/Tokyo', instant)).toBe('2026-03-10');
});

test.each([
  ['Europe/Lisbon', true],
  ['America/Argentina/Salta', true],
  ['UTC', true],
  ['+01:00', false],
  ['IST', false],
  ['Mars/Olympus', false],
])('%s is a time zone: %s', (name, is) => expect(isTimeZone(name)).toBe(is));

test.each([
  ['2026-03-09T05:59:00Z', 'scheduled'],
  ['2026-03-09T06:00:00Z', 'active'],
  ['2026-03-14T05:59:00Z', 'active'],
  ['2026-03-14T06:00:00Z', 'ended'],
])('at %s a week of work in Denver is %s', (now, status) => {
  const assignment = { start_date: '2026-03-09', end_date: '2026-03-13', time_zone: 'America/Denver' };
  expect(assignmentStatus(assignment, new Date(now))).toBe(status);
});

test('the week index increments exactly on the first day of the week', () => {
  const dates = fc.integer({ min: -30_000, max: 30_000 }).map((offset) => addDays('1970-01-01', offset));
  fc.assert(
    fc.property(dates, fc.integer({ min: 0, max: 6 }), (date, firstDay) => {
      const increment = getWeekIndex(date, firstDay) - getWeekIndex(addDays(date, -1), firstDay);
      expect(increment).toBe(weekStart(date, firstDay) === date ? 1 : 0);
    }),
  );
});
