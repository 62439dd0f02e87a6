import { fromHundredths, sumHours } from '@shoal/core/rules/hours';
import { decimalsOf, payFor, totalsByCurrency } from '@shoal/core/rules/money';
import { computeGroupPay, payOf } from '@shoal/core/rules/pay';
import { monthOf } from '@shoal/core/rules/periods';
import { settleAccount } from '@shoal/core/rules/settlement';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { march } from '../support/pay';
import { histories, Ledger, total } from '../support/pay-model';

const TERMS = { hourly_rate: '10.03', rates: [], overtime: null, currency: 'EUR', week_starts_on: 1 };
const days = (hours, ...daysOfMonth) =>
  daysOfMonth.map((dayOfMonth) => ({ work_date: march(dayOfMonth), hours }));

test('pay is rounded once for all the hours at one rate, even when that rate returns', () => {
  const rates = [
    { from_date: march(10), hourly_rate: '12.00' },
    { from_date: march(11), hourly_rate: '10.03' },
  ];
  expect(payOf({ ...TERMS, rates }, days('7.50', 9, 11)).pay).toBe('150.45');
});

test.each([
  ['8', null, '12.00'],
  [null, '40', '20.00'],
  ['8', '40', '20.00'],
  ['8', '50', '12.00'],
])(
  'six days of 10 h, with thresholds of %s a day and %s a week, hold %s h of overtime',
  (daily_hours, weekly_hours, overtime_hours) => {
    const overtime = { daily_hours, weekly_hours, multiplier: '1.5' };
    expect(payOf({ ...TERMS, overtime }, days('10', 9, 10, 11, 12, 13, 14))).toMatchObject({
      hours: '60.00',
      overtime_hours,
    });
  },
);

test("the weekly threshold follows the company's first day of the week", () => {
  const terms = { ...TERMS, overtime: { daily_hours: null, weekly_hours: '10', multiplier: '2' } };
  const weekend = days('8', 14, 15);
  expect(payOf(terms, weekend).overtime_hours).toBe('6.00');
  expect(payOf({ ...terms, week_starts_on: 0 }, weekend).overtime_hours).toBe('0.00');
});

test("a flat-rate group's pay equals the sum of each assignment's rounded pay", () => {
  const groups = fc.record({
    currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
    rateMinorUnits: fc.integer({ min: 1, max: 100_000 }),
    fractionHundredths: fc.nat(99),
    wholeHours: fc.array(fc.nat(9000), { minLength: 1 }),
  });
  fc.assert(
    fc.property(groups, ({ currency, rateMinorUnits, fractionHundredths, wholeHours }) => {
      const hourly_rate = (rateMinorUnits / 10 ** decimalsOf(currency)).toFixed(decimalsOf(currency));
      const hoursPerAssignment = wholeHours.map((hours) => fromHundredths(hours * 100 + fractionHundredths));
      const [expected] = totalsByCurrency(
        hoursPerAssignment.map((hours) => ({ currency, amount: payFor(hours, hourly_rate, currency) })),
      );
      const group = {
        hourly_rate,
        currency,
        assignment_count: wholeHours.length,
        hours: sumHours(hoursPerAssignment),
        fractional_hours: fromHundredths(fractionHundredths),
      };
      expect(computeGroupPay(group)).toBe(expected.amount);
    }),
  );
});

test('a cent that two runs both rounded up comes back as a line of its own', () => {
  const first = settleAccount(TERMS, { paidWork: [], paidBands: [], newWork: days('7.5', 9) });
  const second = settleAccount(TERMS, {
    paidWork: days('7.5', 9),
    paidBands: first.balance,
    newWork: days('7.5', 10),
  });
  expect([first, second]).toMatchObject([
    { work: { pay: '75.23' }, correction: null },
    { work: { pay: '75.23' }, correction: { kind: 'rounding', hours: '0.00', pay: '-0.01' } },
  ]);
});

test('with unchanged terms, omitting the paid weeks before the new work gives the same settlement', () => {
  const terms = {
    ...TERMS,
    rates: [{ from_date: march(12), hourly_rate: '12.07' }],
    overtime: { daily_hours: '8', weekly_hours: '20', multiplier: '1.5' },
  };
  const createWorkArbitrary = (firstDay) =>
    fc.array(
      fc.record({
        work_date: fc.integer({ min: firstDay, max: 31 }).map(march),
        hours: fc.integer({ min: 1, max: 1200 }).map(fromHundredths),
      }),
      { minLength: 1, maxLength: 30, size: 'max' },
    );
  fc.assert(
    fc.property(createWorkArbitrary(1), createWorkArbitrary(20), (paidWork, newWork) => {
      const account = { paidWork, paidBands: payOf(terms, paidWork).bands, newWork };
      const recentPaidWork = paidWork.filter(({ work_date }) => work_date >= march(14));
      expect(settleAccount(terms, { ...account, paidWork: recentPaidWork, hasSameTerms: true })).toEqual(
        settleAccount(terms, account),
      );
    }),
  );
});

test('after every run of any history, the runs hold the hours closed and the pay owed', () => {
  const holds = fc.property(histories, (steps) => {
    const ledger = new Ledger();
    const lines = [];
    let paid = { paidWork: [], paidBands: [] };
    for (const step of steps) {
      const [action, , newWork] = ledger.take(step);
      if (action !== 'close') continue;
      const { work, correction, balance } = settleAccount(
        { ...TERMS, rates: ledger.rates, overtime: ledger.overtime },
        { ...paid, newWork },
      );
      lines.push(...[work, correction].filter(Boolean));
      paid = { paidWork: [...paid.paidWork, ...newWork], paidBands: balance };
      expect(total([work], 'hours')).toBe(total(newWork, 'hours'));
      expect(total(lines, 'hours')).toBe(total(paid.paidWork, 'hours'));
      expect(total(lines, 'pay')).toBe(ledger.owed());
    }
  });
  fc.assert(holds, { numRuns: 1000 });
});

test.each([
  ['2028-02-10', '2028-02-29'],
  ['2026-01-31', '2026-01-31'],
  ['2026-12-01', '2026-12-31'],
])('the month of %s ends on %s', (date, last) => {
  expect(monthOf(date).to).toBe(last);
});
