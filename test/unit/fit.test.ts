import { assessFit, fitScore } from '@shoal/core/rules/fit';
import { matchKey } from '@shoal/core/rules/text';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const TODAY = '2026-03-09';
const needs = (...names) => names.map((name) => ({ name, min_level: 3 }));

function fit(job, person) {
  return assessFit(
    { skills: [], start_date: TODAY, city: 'Montréal', remote: false, ...job },
    { skills: [], certifications: [], available_from: TODAY, city: ' montreal', remote_ok: false, ...person },
    TODAY,
  );
}

test('a job with no skills gives the whole of the skills part', () => {
  expect(fit({}, {})).toMatchObject({ score: 100, availability: 'in_time', location: 'same_city' });
});

test('C is not C++', () => {
  expect(fit({ skills: needs('C++') }, { skills: [{ name: 'C', level: 5 }] })).toMatchObject({
    score: 30,
    missing: [{ name: 'C++', level: null }],
  });
});

test('a score is rounded once, half up', () => {
  expect(fitScore({ required: 4, met: 3, available: false, located: false })).toBe(53);
});

test('a certification meets a skill through its expiry day, and afterwards takes nothing away', () => {
  const job = { skills: needs('First aid') };
  const expiring = (expires_on) => [{ name: 'FIRST  AID', expires_on }];
  expect(fit(job, { certifications: expiring(TODAY) }).score).toBe(100);
  expect(fit(job, { certifications: expiring('2026-03-08') }).score).toBe(30);
  expect(
    fit(job, { certifications: expiring('2026-03-08'), skills: [{ name: 'First aid', level: 3 }] }).score,
  ).toBe(100);
});

test('no available-from date earns no points, and the breakdown says so', () => {
  expect(fit({}, { available_from: null })).toMatchObject({ score: 80, availability: 'unknown' });
  expect(fit({}, { available_from: '2026-03-10' })).toMatchObject({ score: 80, availability: 'late' });
});

test('remote counts only when both sides want it, and a search with no city suits everyone', () => {
  expect(fit({ remote: true }, { city: 'Oslo' }).score).toBe(90);
  expect(fit({ remote: true }, { city: 'Oslo', remote_ok: true }).score).toBe(100);
  expect(fit({ city: null }, { city: 'Oslo' }).score).toBe(100);
});

test.each([
  ['Łódź', 'lodz'],
  ['İSTANBUL', 'istanbul'],
  ['Tromsø', 'tromso'],
  ['Gießen', 'giessen'],
  ['C#', 'c#'],
])('%s compares as %s', (typed, key) => expect(matchKey(typed)).toBe(key));

test('a match key ignores spacing and how accents are encoded', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(matchKey(` ${text.normalize('NFD').replaceAll(' ', '  ')}\t`)).toBe(
        matchKey(text.normalize('NFC')),
      );
    }),
  );
});
