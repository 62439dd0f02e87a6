import { TopList } from '@shoal/core/rules/top-list';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('holds the first items of a full sort', () => {
  fc.assert(
    fc.property(
      fc.array(fc.nat(20), { size: 'medium' }),
      fc.integer({ min: 1, max: 10 }),
      (values, limit) => {
        const topList = new TopList(limit, (first, second) => first < second);
        for (const value of values) topList.add(value);
        expect(topList.items).toEqual(values.toSorted((first, second) => first - second).slice(0, limit));
      },
    ),
  );
});
