import { checkDayTotal, needsReceipt } from '@shoal/core/rules/entries';
import { parseHours, sumHours } from '@shoal/core/rules/hours';
import { parseAmount, payFor, totalsByCurrency } from '@shoal/core/rules/money';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const inHundredths = (count) => `${count / 100n}.${String(count % 100n).padStart(2, '0')}`;

describe('hours', () => {
  test.each([
    ['7:30', '7.50'],
    ['7.5', '7.50'],
    [' 7,5 ', '7.50'],
    [7.5, '7.50'],
    ['0:50', '0.83'],
    [':45', '0.75'],
    ['24', '24.00'],
  ])('%j is %s', (typed, hours) => expect(parseHours(typed)).toBe(hours));

  test.each(['730', '0', '-1', '24:01', '7:60', '7:3', '7.333', '1e1', '', 'seven'])(
    '%j is refused',
    (typed) => {
      expect(() => parseHours(typed)).toThrow(expect.objectContaining({ status: 422 }));
    },
  );

  test('a day holds exactly 24, and rejected entries do not count', () => {
    const logged = ['6.40', '9.80', '7.80'].map((hours) => ({ hours, status: 'draft' }));
    expect(sumHours(logged.map(({ hours }) => hours))).toBe('24.00');
    expect(() => checkDayTotal('6.40', logged.slice(1))).not.toThrow();
    expect(() => checkDayTotal('0.01', logged)).toThrow('over 24 hours');
    expect(() => checkDayTotal('24.00', [{ hours: '8.00', status: 'rejected' }])).not.toThrow();
  });
});

describe('money', () => {
  test.each([
    ['18,40', 'EUR', '18.40'],
    [18.4, 'EUR', '18.40'],
    ['1200', 'JPY', '1200'],
    ['1200.00', 'JPY', '1200'],
    ['4.125', 'KWD', '4.125'],
    ['100000', 'USD', '100000.00'],
  ])('%j %s is %s', (typed, currency, amount) => expect(parseAmount(typed, currency, 'amount')).toBe(amount));

  test.each([
    ['1,200', 'EUR'],
    ['1.000', 'JPY'],
    ['1,200.50', 'USD'],
    ['12.5', 'JPY'],
    ['0', 'EUR'],
    ['100000.01', 'EUR'],
  ])('%j %s is refused beside its field', (typed, currency) => {
    expect(() => parseAmount(typed, currency, 'amount')).toThrow(
      expect.objectContaining({ fields: { amount: expect.any(String) } }),
    );
  });

  test('pay is rounded once, half up, from the hours that are shown', () => {
    expect(payFor('7.50', '10.03', 'EUR')).toBe('75.23');
    expect(payFor(parseHours('0:50'), '90.00', 'EUR')).toBe('74.70');
    fc.assert(
      fc.property(fc.bigInt(1n, 10n ** 8n), fc.bigInt(1n, 10n ** 7n), (hours, rate) => {
        expect(payFor(inHundredths(hours), inHundredths(rate), 'EUR')).toBe(
          inHundredths((hours * rate + 50n) / 100n),
        );
      }),
    );
  });

  test('currencies are never added together', () => {
    const spent = ['USD', 'EUR', 'USD'].map((currency) => ({ currency, amount: '20.10' }));
    expect(totalsByCurrency(spent)).toEqual([
      { currency: 'EUR', amount: '20.10' },
      { currency: 'USD', amount: '40.20' },
    ]);
  });

  test.each([
    ['25.00', 'EUR', false],
    ['25.01', 'EUR', true],
    ['1.00', 'USD', true],
  ])('%s %s on an assignment in EUR needs a receipt: %s', (amount, currency, needed) => {
    expect(needsReceipt({ amount, currency }, 'EUR')).toBe(needed);
  });
});
