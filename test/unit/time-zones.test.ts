import { createDateTimeFormat } from '@shoal/core/rules/time-zones';
import { timeIn } from '@shoal/core/rules/wall-clock';
import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.restoreAllMocks());

test('a zone that the device knows only by its older name is still formatted', () => {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
    if (options.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  });

  expect(timeIn('Europe/Kyiv', new Date('2026-01-15T10:00:00Z'))).toBe('12:00');
});

test('an unknown zone throws', () => {
  expect(() => createDateTimeFormat('en-GB', { timeZone: 'Europe/Atlantis' })).toThrow(RangeError);
});
