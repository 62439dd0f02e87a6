import { MB } from '@shoal/core/limits';
import { groupBy } from '@shoal/core/rules/groups';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Db } from '../platform/db/connect';
import type { Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery } from '../platform/db/prepared';
import { decodeSet, EMPTY_SET, type PersonSet } from './person-sets';
import type { IndexBlock } from './schema';
import type { Criterion } from './terms';

/** Who meets one criterion in each block, as of the block's `version`. */
type SetsByBlock = ReadonlyMap<number, { version: string; set: PersonSet }>;

const MAX_CACHE_BYTES = 12 * MB;
const SET_OVERHEAD_BYTES = 250;

function measureBytes(sets: SetsByBlock, key: string): number {
  let byteCount = key.length;
  for (const { set } of sets.values())
    byteCount += SET_OVERHEAD_BYTES + (set === EMPTY_SET ? 0 : set.byteLength);
  return byteCount;
}

const cache = new LRUCache<string, SetsByBlock>({
  maxSize: MAX_CACHE_BYTES,
  sizeCalculation: measureBytes,
});

interface Lookup {
  criterion: Criterion;
  cacheKey: string;
  sets: SetsByBlock;
  missingBlocks: IndexBlock[];
}

interface SetRow {
  lookup_index: number;
  block: number;
  bitmap_hex: string | null;
  offsets_hex: string | null;
}

/** A bit string's wire form is four bytes of length, then the bits. `offset 0` keeps each range one index scan. */
const querySets = definePreparedQuery(
  ({ rangesJson }: Placeholders<{ rangesJson: string }>) => sql<SetRow>`
    select lookup_index, block, encode(substr(varbit_send(bit_or(bitmap)), 5), 'hex') as bitmap_hex,
      encode(string_agg(offsets, ''), 'hex') as offsets_hex
    from json_to_recordset(${rangesJson}::json) as range(lookup_index int, blocks int[], first_term text, end_term text),
      lateral (
        select * from search_postings
        where term >= first_term and term < end_term and block between blocks[1] and blocks[cardinality(blocks)] offset 0
      ) posting
    where block = any(blocks) group by lookup_index, block`,
);

async function loadMissingSets(db: Db, lookups: Lookup[]): Promise<void> {
  const ranges = lookups.flatMap(({ criterion, missingBlocks }, lookup_index) => {
    const blocks = missingBlocks.map(({ block }) => block);
    return criterion.map(([first_term, end_term]) => ({ lookup_index, blocks, first_term, end_term }));
  });
  const rows = ranges.length > 0 ? await querySets(db, { rangesJson: JSON.stringify(ranges) }) : [];
  const rowsByLookup = groupBy(rows, (row) => row.lookup_index);
  for (const [lookupIndex, lookup] of lookups.entries()) {
    // A copy, because a concurrent search may be relying on the versions in the cached map.
    const sets = new Map(lookup.sets);
    const rowsByBlock = new Map(rowsByLookup.get(lookupIndex)?.map((row) => [row.block, row]));
    for (const { block, version } of lookup.missingBlocks) {
      const row = rowsByBlock.get(block);
      const set = row ? decodeSet(row.bitmap_hex ?? '', row.offsets_hex ?? '') : EMPTY_SET;
      sets.set(block, { version, set });
    }
    lookup.sets = sets;
    cache.set(lookup.cacheKey, sets);
  }
}

function lookUpCriterion(criterion: Criterion, blocks: IndexBlock[]): Lookup {
  const cacheKey = JSON.stringify(criterion);
  const sets: SetsByBlock = cache.get(cacheKey) ?? new Map();
  const missingBlocks = blocks.filter(({ block, version }) => sets.get(block)?.version !== version);
  return { criterion, cacheKey, sets, missingBlocks };
}

/** Adds `sets` to each of the ascending `blocks`: for each of `criteria`, the people in any company who meet it. */
export async function readSets<Block extends IndexBlock>(
  db: Db,
  blocks: Block[],
  criteria: Criterion[],
): Promise<(Block & { sets: PersonSet[] })[]> {
  const lookups = criteria.map((criterion) => lookUpCriterion(criterion, blocks));
  await loadMissingSets(
    db,
    lookups.filter(({ missingBlocks }) => missingBlocks.length > 0),
  );
  return blocks.map((block) => ({
    sets: lookups.map(({ sets }) => sets.get(block.block)?.set ?? EMPTY_SET),
    ...block,
  }));
}
