import { getLocales } from 'expo-localization';
import { expect, test, vi } from 'vitest';
import { getDeviceCurrency } from '@/lib/device-currency';

vi.mock('expo-localization', () => ({ getLocales: vi.fn() }));

function setLocale(locale) {
  getLocales.mockReturnValue([{ currencyCode: null, regionCode: null, ...locale }]);
}

test("a phone's own currency takes precedence", () => {
  setLocale({ regionCode: 'GB', currencyCode: 'EUR' });
  expect(getDeviceCurrency('Europe/London')).toBe('EUR');
});

test.each([
  ['Europe/London', 'GBP'],
  ['Europe/Lisbon', 'EUR'],
  ['Europe/Oslo', 'NOK'],
  ['Asia/Calcutta', 'INR'],
])('an en-US browser in %s gets %s', (timeZone, expected) => {
  setLocale({ regionCode: 'US' });
  expect(getDeviceCurrency(timeZone)).toBe(expected);
});

test("a time zone without a country falls back to the locale's region", () => {
  setLocale({ regionCode: 'CH' });
  expect(getDeviceCurrency('UTC')).toBe('CHF');
});

test('an unknown country falls back to USD', () => {
  setLocale({ regionCode: null });
  expect(getDeviceCurrency('UTC')).toBe('USD');
});
