import {
  type Bitmap,
  EMPTY_SET,
  getBitMask,
  type PersonSet,
  withBitmaps,
  WORD_BITS,
  WORD_COUNT,
} from './person-sets';

/** The people who are in all of `included`, and not in `excluded`. */
export interface Selection {
  included: PersonSet[];
  excluded: PersonSet;
}

function intersectWords(bitmaps: Bitmap[], wordIndex: number): number {
  let word = ~0;
  for (const bitmap of bitmaps) word &= bitmap[wordIndex] ?? 0;
  return word;
}

/**
 * For one word of people, sets `wordsByCount[n]` to those who are in at least n of `bitmaps`. Returns the highest
 * such n. Stops early, with a result below `minCount`, once nobody can reach `minCount`.
 */
function countInWord(
  bitmaps: Bitmap[],
  wordIndex: number,
  minCount: number,
  wordsByCount: Int32Array,
): number {
  let maxCount = 0;
  for (let index = 0; index < bitmaps.length && maxCount + bitmaps.length - index >= minCount; index++) {
    const word = bitmaps[index]?.[wordIndex] ?? 0;
    if (word === 0) continue;
    const promotedWord = (wordsByCount[maxCount] ?? 0) & word;
    for (let count = maxCount; count > 0; count--) {
      wordsByCount[count] = (wordsByCount[count] ?? 0) | ((wordsByCount[count - 1] ?? 0) & word);
    }
    if (promotedWord !== 0) wordsByCount[++maxCount] = promotedWord;
  }
  return maxCount;
}

/** Selects the people who are in all of `included`, and in at least `minCount` of the counted sets. */
export interface Threshold {
  included: Bitmap[];
  minCount: number;
}

const getLowestCount = (thresholds: Threshold[]): number =>
  Math.min(...thresholds.map(({ minCount }) => minCount));

/**
 * Counts how many of `sets` each person of `selection` is in, and calls `visit` for those who pass any of `thresholds`,
 * in ascending order. `visit` returns the new thresholds, which apply from the next word of people.
 */
export function scanByCount(
  selection: Selection,
  sets: PersonSet[],
  thresholds: Threshold[],
  visit: (offset: number, count: number) => Threshold[],
): void {
  // The smallest first, because they rule out the most words.
  const sortedSets = sets
    .filter((set) => set !== EMPTY_SET)
    .sort((first, second) => first.byteLength - second.byteLength);
  let lowestCount = getLowestCount(thresholds);
  if (lowestCount > sortedSets.length) return;
  withBitmaps((toBitmap) => {
    const bitmaps = sortedSets.map((set) => toBitmap([set]));
    const included = selection.included.map((set) => toBitmap([set]));
    const excluded = toBitmap([selection.excluded]);
    const wordsByCount = new Int32Array(bitmaps.length + 1).fill(~0);
    for (let wordIndex = 0; wordIndex < WORD_COUNT; wordIndex++) {
      const maxCount = countInWord(bitmaps, wordIndex, lowestCount, wordsByCount);
      if (maxCount < lowestCount) continue;
      let remainingWord = 0;
      for (const threshold of thresholds) {
        if (threshold.minCount > maxCount) continue;
        remainingWord |=
          (wordsByCount[threshold.minCount] ?? 0) & intersectWords(threshold.included, wordIndex);
      }
      remainingWord &= intersectWords(included, wordIndex) & ~(excluded[wordIndex] ?? 0);
      if (remainingWord === 0) continue;
      while (remainingWord !== 0) {
        const offset = wordIndex * WORD_BITS + Math.clz32(remainingWord);
        let count = maxCount;
        while (((wordsByCount[count] ?? 0) & getBitMask(offset)) === 0) count--;
        thresholds = visit(offset, count);
        remainingWord ^= getBitMask(offset);
      }
      lowestCount = getLowestCount(thresholds);
    }
  });
}

/** The number of set bits in each byte value. */
const BIT_COUNTS = Uint8Array.from({ length: 256 }, (_, byte) => byte.toString(2).replaceAll('0', '').length);

/** The number of people of `selection` who are in all of `sets`. */
export function countPeople(selection: Selection, sets: PersonSet[] = []): number {
  let peopleCount = 0;
  withBitmaps((toBitmap) => {
    const included = [...selection.included, ...sets].map((set) => toBitmap([set]));
    const excluded = toBitmap([selection.excluded]);
    for (let wordIndex = 0; wordIndex < WORD_COUNT; wordIndex++) {
      const selectedWord = intersectWords(included, wordIndex) & ~(excluded[wordIndex] ?? 0);
      for (let word = selectedWord; word !== 0; word >>>= 8) {
        peopleCount += BIT_COUNTS[word & 0xff] ?? 0;
      }
    }
  });
  return peopleCount;
}
