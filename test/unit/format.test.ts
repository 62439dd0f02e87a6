import { expect, test, vi } from 'vitest';

function importFormatModule(languageTag) {
  vi.resetModules();
  vi.doMock('expo-localization', () => ({ getLocales: () => [{ languageTag }] }));
  return import('@/lib/format');
}

test.each([
  ['en-US', 'Mar 9, 2026'],
  ['en-GB', '9 Mar 2026'],
  ['de-DE', '9 Mar 2026'],
  ['ja-JP', 'Mar 9, 2026'],
  ['ar-EG', '9 Mar 2026'],
  ['zh-CN', 'Mar 9, 2026'],
  ['ar-EG', '9 Mar 2026'],
  ['th-TH', '9 Mar 2026'],
])('in %s, a date has English words in the local order: %s', async (languageTag, expected) => {
  const { formatDate } = await importFormatModule(languageTag);

  expect(formatDate('2026-03-09')).toBe(expected);
});

test.each([
  ['en-US', /^6:30\sPM$/],
  ['de-DE', /^18:30$/],
  ['ja-JP', /^18:30$/],
  ['hi-IN', /^6:30\spm$/],
])('in %s, a time uses the local hour cycle', async (languageTag, expected) => {
  const { formatTime } = await importFormatModule(languageTag);

  expect(formatTime('2026-03-09T18:30:00Z', 'UTC')).toMatch(expected);
});

test("money uses the separators of the device's locale", async () => {
  const { formatMoney } = await importFormatModule('de-DE');

  expect(formatMoney('1234.5', 'EUR')).toMatch(/^1\.234,50\s€$/);
});

test('an instant within a week is formatted as a relative phrase', async () => {
  const { formatRelative } = await importFormatModule('de-DE');

  expect(formatRelative(new Date(Date.now() - 3 * 3_600_000))).toBe('3 hours ago');
});

test('an instant over a week old is formatted as a date', async () => {
  const { formatRelative } = await importFormatModule('de-DE');

  expect(formatRelative(new Date(2026, 2, 9))).toBe('9 Mar 2026');
});
