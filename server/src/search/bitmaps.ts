import { BLOCK_SIZE } from './schema';

/** A set of the people in one block, by their offset in it. The first bit is offset 0, as in a PostgreSQL bit string. */
export type Bitmap = DataView;

const BITS_PER_BYTE = 8;
const WORD_BYTES = 4;
const BITMAP_BYTES = BLOCK_SIZE / BITS_PER_BYTE;

function createBitmap(): Bitmap {
  return new DataView(new ArrayBuffer(BITMAP_BYTES));
}

export const EMPTY_BITMAP = createBitmap();

export function toBitmap(bytes: Uint8Array): Bitmap {
  return new DataView(bytes.buffer, bytes.byteOffset, BITMAP_BYTES);
}

const getByteIndex = (offset: number): number => offset >> 3;
const getBitMask = (offset: number): number => 0x80 >> (offset & 7);

export function hasOffset(bitmap: Bitmap, offset: number): boolean {
  return (bitmap.getUint8(getByteIndex(offset)) & getBitMask(offset)) !== 0;
}

/** A bitmap for each block that has any of `seqs`, which are values of `users.seq`. */
export function groupIntoBitmaps(seqs: number[]): Map<number, Bitmap> {
  const bitmapsByBlock = new Map<number, Bitmap>();
  for (const seq of seqs) {
    const block = Math.floor(seq / BLOCK_SIZE);
    const bitmap = bitmapsByBlock.get(block) ?? createBitmap();
    const offset = seq % BLOCK_SIZE;
    bitmap.setUint8(getByteIndex(offset), bitmap.getUint8(getByteIndex(offset)) | getBitMask(offset));
    bitmapsByBlock.set(block, bitmap);
  }
  return bitmapsByBlock;
}

/** The people who are in all of `included`, and in none of `excluded`. */
export interface Selection {
  included: Bitmap[];
  excluded: Bitmap[];
}

/**
 * Calls `visit` for each person of `selection` who is in at least `minCount` of `bitmaps`, in ascending order. `visit`
 * returns the new `minCount`, which applies from the next word of 32 people. Allocates nothing per person or word.
 */
export function scanByCount(
  { included, excluded }: Selection,
  bitmaps: Bitmap[],
  minCount: number,
  visit: (offset: number, count: number) => number,
): void {
  const nonEmptyBitmaps = bitmaps.filter((bitmap) => bitmap !== EMPTY_BITMAP);
  // For the current word: at index n, the people who are in at least n of the bitmaps.
  const wordsByCount = new Int32Array(nonEmptyBitmaps.length + 1);
  for (
    let byteIndex = 0;
    byteIndex < BITMAP_BYTES && minCount < wordsByCount.length;
    byteIndex += WORD_BYTES
  ) {
    let selectedWord = ~0;
    for (const bitmap of included) selectedWord &= bitmap.getInt32(byteIndex);
    for (const bitmap of excluded) selectedWord &= ~bitmap.getInt32(byteIndex);
    if (selectedWord === 0) continue;

    const maxCount = countInWord(selectedWord, nonEmptyBitmaps, byteIndex, wordsByCount);
    let remainingWord = maxCount < minCount ? 0 : (wordsByCount[minCount] ?? 0);
    while (remainingWord !== 0) {
      const bitIndex = Math.clz32(remainingWord);
      const mask = 1 << (31 - bitIndex);
      let count = maxCount;
      while (((wordsByCount[count] ?? 0) & mask) === 0) count--;
      minCount = visit(byteIndex * BITS_PER_BYTE + bitIndex, count);
      remainingWord ^= mask;
    }
  }
}

/** Fills `wordsByCount` up to the highest count of anyone in `selectedWord`, and returns that count. */
function countInWord(
  selectedWord: number,
  bitmaps: Bitmap[],
  byteIndex: number,
  wordsByCount: Int32Array,
): number {
  let maxCount = 0;
  wordsByCount[0] = selectedWord;
  for (const bitmap of bitmaps) {
    const word = bitmap.getInt32(byteIndex);
    if (word === 0) continue;
    const promotedWord = (wordsByCount[maxCount] ?? 0) & word;
    for (let count = maxCount; count > 0; count--) {
      wordsByCount[count] = (wordsByCount[count] ?? 0) | ((wordsByCount[count - 1] ?? 0) & word);
    }
    if (promotedWord !== 0) wordsByCount[++maxCount] = promotedWord;
  }
  return maxCount;
}

/** The number of people of `selection` who are in all of `bitmaps`. */
export function countPeople(selection: Selection, bitmaps: Bitmap[] = []): number {
  let peopleCount = 0;
  scanByCount(selection, bitmaps, bitmaps.length, () => {
    peopleCount += 1;
    return bitmaps.length;
  });
  return peopleCount;
}
