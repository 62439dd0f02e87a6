import dayjs from 'dayjs';
import 'dayjs/locale/de';
import { expect, onTestFinished, test, vi } from 'vitest';
import { formatRelative } from '@/lib/format';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-DE' }] }));

test("an instant over a week old is formatted as a date in the device's locale", () => {
  expect(formatRelative(new Date(2026, 2, 9))).toBe('9. März 2026');
});

test('a relative phrase ignores the global locale of dayjs', () => {
  dayjs.locale('de');
  onTestFinished(() => void dayjs.locale('en'));

  expect(formatRelative(dayjs().subtract(3, 'hour').toDate())).toBe('3 hours ago');
});
