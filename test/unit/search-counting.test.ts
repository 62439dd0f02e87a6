import { scanByCount } from '@shoal/server/search/counting';
import { BLOCK_SIZE } from '@shoal/server/search/schema';
import fc from 'fast-check';
import { expect, test } from 'vitest';

/** Both ends of a word and of a block. */
const OFFSETS = [0, 1, 30, 31, 32, 33, 63, 64, BLOCK_SIZE - 1];
const personSet = fc.shuffledSubarray(OFFSETS).map((offsets) => new Uint16Array(offsets));
const selection = fc.record({
  included: fc.array(personSet, { minLength: 1, maxLength: 2 }),
  excluded: personSet,
});

test('scanByCount visits each selected person who is in enough sets, with their count', () => {
  fc.assert(
    fc.property(selection, fc.array(personSet), fc.nat(5), ({ included, excluded }, sets, minCount) => {
      const visits = [];
      const thresholds = [{ included: [], minCount }];
      scanByCount({ included, excluded }, sets, thresholds, (offset, count) => {
        visits.push({ offset, count });
        return thresholds;
      });

      const expected = OFFSETS.filter(
        (offset) => included.every((set) => set.includes(offset)) && !excluded.includes(offset),
      )
        .map((offset) => ({ offset, count: sets.filter((set) => set.includes(offset)).length }))
        .filter(({ count }) => count >= minCount);
      expect(visits).toEqual(expected);
    }),
    { numRuns: 500 },
  );
});
