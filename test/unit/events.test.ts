import { parseDegrees, splitPair, writeDegrees } from '@shoal/core/rules/coordinates';
import { dateIn } from '@shoal/core/rules/dates';
import { distanceKm, roundReach } from '@shoal/core/rules/radius';
import { instantAt, timeIn } from '@shoal/core/rules/wall-clock';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

test.each([
  ['across the date line', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111.195],
  ['along the 60th parallel', { lat: 60, lng: 0 }, { lat: 60, lng: 1 }, 55.597],
  ['between antipodes', { lat: 8, lng: 0 }, { lat: -8, lng: 180 }, 20015.09],
])('distanceKm %s', (_name, from, to, expectedKm) => {
  expect(distanceKm(from, to)).toBeCloseTo(expectedKm, 1);
});

test.each([
  [0, null],
  [4, null],
  [5, 5],
  [7, 5],
  [8, 10],
  [1233, 1235],
])('roundReach(%i) is %s', (memberCount, expected) => {
  expect(roundReach(memberCount)).toBe(expected);
});

describe('coordinates', () => {
  test('parseDegrees inverts writeDegrees with either decimal separator', () => {
    fc.assert(
      fc.property(
        fc.double({ min: -180, max: 180, noNaN: true }),
        fc.constantFrom('.', ','),
        (degrees, separator) => {
          expect(parseDegrees(writeDegrees(degrees).replace('.', separator), 180)).toBeCloseTo(degrees, 5);
        },
      ),
    );
  });

  test.each(['', ' ', '90.1', '1e1', 'north', '41,1,5'])(
    'parseDegrees rejects the latitude "%s"',
    (input) => {
      expect(() => parseDegrees(input, 90)).toThrow('from -90 to 90');
    },
  );

  test.each([
    ['41.15, -8.61', ['41.15', '-8.61']],
    ['41.15,8.61', ['41.15', '8.61']],
    ['(41,15°; −8,61°)', ['41,15', '-8,61']],
    ['41,15, 8,61', ['41,15', '8,61']],
    ['0 0', ['0', '0']],
    ['41,15', null],
  ])('splitPair("%s") is %j', (input, expected) => expect(splitPair(input)).toEqual(expected));
});

describe('instantAt', () => {
  test.each([
    ['2026-03-29', '01:30', '2026-03-29T00:30:00.000Z'],
    ['2026-03-29', '02:30', undefined],
    ['2026-03-29', '03:30', '2026-03-29T01:30:00.000Z'],
    ['2026-10-25', '00:00', '2026-10-24T22:00:00.000Z'],
    ['2026-10-25', '02:30', '2026-10-25T00:30:00.000Z'],
    ['2026-10-25', '18:00', '2026-10-25T17:00:00.000Z'],
  ])('maps %s %s in Berlin to %s', (date, time, expected) => {
    expect(instantAt('Europe/Berlin', date, time)?.toISOString()).toBe(expected);
  });

  test('round-trips any local date and time that exists', () => {
    const timeZones = fc.constantFrom(
      'America/Santiago',
      'Australia/Lord_Howe',
      'Asia/Kathmandu',
      'Pacific/Kiritimati',
      'Pacific/Pago_Pago',
    );
    const instants = fc.date({
      min: new Date('2020-01-01'),
      max: new Date('2035-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(timeZones, instants, (timeZone, instant) => {
        const toLocal = (value) => [dateIn(timeZone, value), timeIn(timeZone, value)];
        const [date, time] = toLocal(instant);
        expect(toLocal(instantAt(timeZone, date, time))).toEqual([date, time]);
      }),
    );
  });
});
