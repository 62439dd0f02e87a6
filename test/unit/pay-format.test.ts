import { expect, test, vi } from 'vitest';
import { formatAmounts, formatBands } from '@/lib/pay-format';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));

test.each([
  ['1200', 'JPY', /¥1,200$/],
  ['4.125', 'KWD', /4\.125$/],
  ['4.120', 'KWD', /4\.120$/],
  ['18.40', 'EUR', /€18\.40$/],
])("%s %s is shown with its currency's decimals", (amount, currency, expected) => {
  expect(formatAmounts([{ amount, currency }])).toMatch(expected);
});

test('an adjustment has one text line per rate', () => {
  const bands = [
    { hourly_rate: '20.00', regular_hours: '-8.00', overtime_hours: '0.00' },
    { hourly_rate: '22.00', regular_hours: '6.00', overtime_hours: '2.00' },
  ];
  expect(formatBands({ bands, currency: 'EUR' })).toBe('-8 h at €20.00\n6 h and 2 h overtime at €22.00');
});
