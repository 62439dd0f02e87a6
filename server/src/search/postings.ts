import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Db } from '../platform/db/connect';
import { type Bitmap, NOBODY } from './bitmaps';
import type { IndexBlock } from './schema';
import { type Criterion, rangesOf } from './terms';

/** 8 MB. A key includes its block's version, so an outdated bitmap is never read again. */
const bitmapCache = new LRUCache<string, Bitmap>({ max: 2048 });

/** Who meets one criterion in one block. `bitmap` is undefined until it is loaded. */
interface BitmapLookup {
  block: number;
  criterionIndex: number;
  cacheKey: string;
  bitmap: Bitmap | undefined;
}

async function loadBitmaps(db: Db, criteria: Criterion[], lookups: BitmapLookup[]): Promise<void> {
  const blockNumbers = sql.param(lookups.map(({ block }) => block));
  const criterionIndexes = sql.param(lookups.map(({ criterionIndex }) => criterionIndex));
  // A bit string's wire form is four bytes of length, then the bits. `offset 0` forces one index scan per range.
  const { rows } = await db.execute<{ lookup_index: number; hex: string }>(sql`
    select ordinality::int - 1 as lookup_index, encode(substr(varbit_send(bit_or(bits)), 5), 'hex') as hex
    from unnest(${blockNumbers}::int[], ${criterionIndexes}::int[]) with ordinality lookup(block, criterion)
    join ${rangesOf(criteria)} using (criterion), lateral (
      select bits from search_postings where block = lookup.block and term >= first and term < beyond offset 0
    ) posting
    group by ordinality`);
  const bitmapsByIndex = new Map(rows.map(({ lookup_index, hex }) => [lookup_index, BigInt(`0x${hex}`)]));
  for (const [index, lookup] of lookups.entries()) {
    lookup.bitmap = bitmapsByIndex.get(index) ?? NOBODY;
    bitmapCache.set(lookup.cacheKey, lookup.bitmap);
  }
}

/** Adds `bitmaps` to each of `blocks`: for each of `criteria`, the people in any company who meet it. */
export async function readBitmaps<Block extends IndexBlock>(
  db: Db,
  blocks: Block[],
  criteria: Criterion[],
): Promise<(Block & { bitmaps: Bitmap[] })[]> {
  const criterionHashes = criteria.map((criterion) => hash('sha256', JSON.stringify(criterion), 'base64'));
  const requests = blocks.map((block) => ({
    block,
    lookups: criterionHashes.map((criterionHash, criterionIndex): BitmapLookup => {
      const cacheKey = block.version + criterionHash;
      return { block: block.block, criterionIndex, cacheKey, bitmap: bitmapCache.get(cacheKey) };
    }),
  }));
  const cacheMisses = requests.flatMap(({ lookups }) => lookups.filter(({ bitmap }) => bitmap === undefined));
  if (cacheMisses.length > 0) await loadBitmaps(db, criteria, cacheMisses);
  return requests.map(({ block, lookups }) => ({
    bitmaps: lookups.map(({ bitmap }) => bitmap ?? NOBODY),
    ...block,
  }));
}
