import { expect, test } from 'vitest';
import { fillWeekGaps, listPeriodPresets } from '@/lib/report-periods';

const SUNDAY = 0;

test.each([
  ['last-30-days', '2028-02-01', '2028-03-01'],
  ['this-week', '2028-02-27', '2028-03-04'],
  ['last-week', '2028-02-20', '2028-02-26'],
  ['this-month', '2028-03-01', '2028-03-31'],
  ['last-month', '2028-02-01', '2028-02-29'],
  ['this-year', '2028-01-01', '2028-12-31'],
  ['last-year', '2027-01-01', '2027-12-31'],
])('on 1 March of a leap year, with weeks from Sunday, %s is %s to %s', (period, from, to) => {
  const preset = listPeriodPresets('2028-03-01', SUNDAY).find(({ value }) => value === period);
  expect(preset.range).toEqual({ from, to });
});

test('a week without hours between two others becomes a zero bar', () => {
  const weeks = [
    { week_start: '2026-03-23', hours: '8.00' },
    { week_start: '2026-04-06', hours: '4.00' },
  ];
  expect(fillWeekGaps(weeks)).toEqual([weeks[0], { week_start: '2026-03-30', hours: '0' }, weeks[1]]);
});
