import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Db } from '../platform/db/connect';
import type { Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery } from '../platform/db/prepared';
import { hideFromPlanner } from '../platform/db/sql';
import { type Bitmap, EMPTY_BITMAP, toBitmap } from './bitmaps';
import type { IndexBlock } from './schema';
import type { Criterion } from './terms';

/** 8 MB. A key includes its block's version, so an outdated bitmap is never read again. */
const bitmapCache = new LRUCache<string, Bitmap>({ max: 2048 });

/** Who meets one criterion in one block. `bitmap` is undefined until it is loaded. */
interface BitmapLookup {
  block: number;
  criterion: Criterion;
  cacheKey: string;
  bitmap: Bitmap | undefined;
}

/** Parallel arrays with an element for each term range of each lookup. */
interface RangeColumns {
  lookupIndexes: number[];
  blocks: number[];
  firstTerms: string[];
  endTerms: string[];
}

/** A bit string's wire form is four bytes of length, then the bits. `offset 0` forces one index scan per range. */
const queryBitmaps = definePreparedQuery(
  ({ lookupIndexes, blocks, firstTerms, endTerms }: Placeholders<RangeColumns>) => sql<{
    lookup_index: number;
    bytes: Buffer;
  }>`
    select lookup_index, substr(varbit_send(bit_or(bits)), 5) as bytes
    from unnest(
      ${hideFromPlanner(lookupIndexes, 'int[]')}, ${hideFromPlanner(blocks, 'int[]')},
      ${hideFromPlanner(firstTerms, 'text[]')}, ${hideFromPlanner(endTerms, 'text[]')}
    ) range(lookup_index, block, first_term, end_term), lateral (
      select bits from search_postings where block = range.block and term >= first_term and term < end_term offset 0
    ) posting
    group by lookup_index`,
);

async function loadBitmaps(db: Db, lookups: BitmapLookup[]): Promise<void> {
  const ranges = lookups.flatMap(({ block, criterion }, lookupIndex) =>
    criterion.map(([firstTerm, endTerm]) => ({ lookupIndex, block, firstTerm, endTerm })),
  );
  const rows = await queryBitmaps(db, {
    lookupIndexes: ranges.map(({ lookupIndex }) => lookupIndex),
    blocks: ranges.map(({ block }) => block),
    firstTerms: ranges.map(({ firstTerm }) => firstTerm),
    endTerms: ranges.map(({ endTerm }) => endTerm),
  });
  const bitmapsByIndex = new Map(rows.map(({ lookup_index, bytes }) => [lookup_index, toBitmap(bytes)]));
  for (const [index, lookup] of lookups.entries()) {
    lookup.bitmap = bitmapsByIndex.get(index) ?? EMPTY_BITMAP;
    bitmapCache.set(lookup.cacheKey, lookup.bitmap);
  }
}

/** Adds `bitmaps` to each of `blocks`: for each of `criteria`, the people in any company who meet it. */
export async function readBitmaps<Block extends IndexBlock>(
  db: Db,
  blocks: Block[],
  criteria: Criterion[],
): Promise<(Block & { bitmaps: Bitmap[] })[]> {
  const hashedCriteria = criteria.map((criterion) => ({
    criterion,
    criterionHash: hash('sha256', JSON.stringify(criterion), 'base64'),
  }));
  const requests = blocks.map((block) => ({
    block,
    lookups: hashedCriteria.map(({ criterion, criterionHash }): BitmapLookup => {
      const cacheKey = block.version + criterionHash;
      return { block: block.block, criterion, cacheKey, bitmap: bitmapCache.get(cacheKey) };
    }),
  }));
  const cacheMisses = requests.flatMap(({ lookups }) => lookups.filter(({ bitmap }) => bitmap === undefined));
  if (cacheMisses.length > 0) await loadBitmaps(db, cacheMisses);
  return requests.map(({ block, lookups }) => ({
    bitmaps: lookups.map(({ bitmap }) => bitmap ?? EMPTY_BITMAP),
    ...block,
  }));
}
