import { BLOCK_SIZE } from './schema';

/** A set of the people in one block. The highest bit is the first person, as in a PostgreSQL bit string. */
export type Bitmap = bigint;

export const NOBODY: Bitmap = 0n;

/** The `seq` of each person in the set, lowest first. */
export function* peopleIn(bitmap: Bitmap, block: number): Generator<number> {
  if (bitmap === NOBODY) return;
  const bits = bitmap.toString(2);
  const first = (block + 1) * BLOCK_SIZE - bits.length;
  for (let at = bits.indexOf('1'); at >= 0; at = bits.indexOf('1', at + 1)) yield first + at;
}

export function sizeOf(bitmap: Bitmap): number {
  return bitmap.toString(2).replaceAll('0', '').length;
}

/** These people as a bitmap for each block that has any of them. */
export function bitmapsOf(people: number[]): Map<number, Bitmap> {
  const blocks = new Map<number, Buffer>();
  for (const seq of people) {
    const block = Math.floor(seq / BLOCK_SIZE);
    const digits = blocks.get(block) ?? Buffer.alloc(BLOCK_SIZE, '0');
    digits.write('1', seq % BLOCK_SIZE);
    blocks.set(block, digits);
  }
  return new Map([...blocks].map(([block, digits]) => [block, BigInt(`0b${digits.toString()}`)]));
}

/** Splits `people` by how many of the sets they are in: the result's index is that count. */
export function byCount(people: Bitmap, sets: Bitmap[]): Bitmap[] {
  return sets.reduce(
    (counted, set) => {
      const promoted = counted.map((group) => group & set);
      return [...counted, NOBODY].map(
        (group, count) => (group ^ (promoted[count] ?? NOBODY)) | (promoted[count - 1] ?? NOBODY),
      );
    },
    [people],
  );
}
