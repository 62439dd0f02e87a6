import { endianness } from 'node:os';
import { groupBy } from '@shoal/core/rules/groups';
import { BLOCK_SIZE } from './schema';

/** A bit for each offset in a block. A word's highest bit is its lowest offset, as in a PostgreSQL bit string. */
export type Bitmap = Int32Array;

/** People of one block: a bitmap if they are many, and otherwise their offsets. */
export type PersonSet = Bitmap | Uint16Array;

export const WORD_BITS = 32;
export const WORD_COUNT = BLOCK_SIZE / WORD_BITS;

export const EMPTY_SET: Bitmap = new Int32Array(WORD_COUNT);
export const FULL_SET: Bitmap = new Int32Array(WORD_COUNT).fill(~0);

const getWordIndex = (offset: number): number => offset >> 5;
export const getBitMask = (offset: number): number => 1 << (31 - (offset & 31));

export function hasOffset(bitmap: Bitmap, offset: number): boolean {
  return ((bitmap[getWordIndex(offset)] ?? 0) & getBitMask(offset)) !== 0;
}

function addOffsets(bitmap: Bitmap, offsets: Uint16Array): Bitmap {
  for (let index = 0; index < offsets.length; index++) {
    const offset = offsets[index] ?? 0;
    bitmap[getWordIndex(offset)] = (bitmap[getWordIndex(offset)] ?? 0) | getBitMask(offset);
  }
  return bitmap;
}

/** Fills `array` from `hex`, which is big-endian. */
function decodeInto<Target extends PersonSet>(array: Target, hex: string): Target {
  const bytes = Buffer.from(array.buffer);
  bytes.write(hex, 'hex');
  if (endianness() === 'BE') return array;
  if (array instanceof Int32Array) bytes.swap32();
  else bytes.swap16();
  return array;
}

/** The union of the two columns of `search_postings`, in the smaller form. Either can be empty. */
export function decodeSet(bitmapHex: string, offsetsHex: string): PersonSet {
  const offsets = decodeInto(new Uint16Array(new ArrayBuffer(offsetsHex.length / 2)), offsetsHex);
  const isSparse = bitmapHex === '' && offsets.byteLength < EMPTY_SET.byteLength;
  return isSparse ? offsets : addOffsets(decodeInto(new Int32Array(WORD_COUNT), bitmapHex), offsets);
}

/** A set for each block that has any of `seqs`, which are values of `users.seq`. */
export function groupIntoSets(seqs: number[]): Map<number, PersonSet> {
  const seqsByBlock = groupBy(seqs, (seq) => Math.floor(seq / BLOCK_SIZE));
  return new Map(
    [...seqsByBlock].map(([block, blockSeqs]) => [
      block,
      new Uint16Array(blockSeqs.map((seq) => seq % BLOCK_SIZE)),
    ]),
  );
}

const freeBitmaps: Bitmap[] = [];

function addSet(bitmap: Bitmap, set: PersonSet): Bitmap {
  if (set instanceof Uint16Array) return addOffsets(bitmap, set);
  for (let index = 0; index < WORD_COUNT; index++) bitmap[index] = (bitmap[index] ?? 0) | (set[index] ?? 0);
  return bitmap;
}

/** `toBitmap` returns the union of `sets`. It reuses memory, so its results are valid only until the synchronous `read` returns. */
export function withBitmaps(read: (toBitmap: (sets: PersonSet[]) => Bitmap) => void): void {
  const borrowedBitmaps: Bitmap[] = [];
  read((sets) => {
    const [firstSet = EMPTY_SET, ...otherSets] = sets.filter((set) => set !== EMPTY_SET);
    if (firstSet instanceof Int32Array && otherSets.length === 0) return firstSet;
    const bitmap = freeBitmaps.pop()?.fill(0) ?? new Int32Array(WORD_COUNT);
    borrowedBitmaps.push(bitmap);
    return [firstSet, ...otherSets].reduce(addSet, bitmap);
  });
  freeBitmaps.push(...borrowedBitmaps);
}
