import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import { isAnyOf } from '../platform/db/sql';
import { pools } from '../pools/schema';
import { type Bitmap, NOBODY } from './bitmaps';
import { refreshIndex } from './indexing';
import { type Criterion, rangesOf, termOfPool } from './terms';

/** A company's pools: the ones named, or all of them if none is. */
export interface Scope {
  company_id: string;
  pool_ids: string[];
}

interface Block {
  block: number;
  members: Bitmap;
  /** For each criterion, who meets it, whether or not they are members. */
  meeting: Bitmap[];
}

const MEMBERS = -1;

/** Defines `members` and `meeting`, with a bitmap for each block in which the scope has anyone. */
function bitmapsFor({ company_id, pool_ids }: Scope, criteria: Criterion[]): SQL {
  const inScope = and(
    eq(pools.company_id, company_id),
    pool_ids.length > 0 ? isAnyOf(pools.id, pool_ids) : undefined,
  );
  return sql`
    members as (
      select block, bit_or(bits) as bits from search_postings
      where term = any(array(select ${termOfPool} from pools where ${inScope})) group by block
    ), meeting as (
      select criterion, block, bit_or(bits) as bits
      from ${rangesOf(criteria)}, lateral (
        select block, bits from search_postings where term >= first and term < beyond offset 0
      ) posting
      where block in (select block from members) group by criterion, block
    )`;
}

export async function readBlocks(db: Db, scope: Scope, criteria: Criterion[]): Promise<Block[]> {
  await refreshIndex(db);
  // The wire form of a bit string is four bytes of length, then the bits.
  const { rows } = await db.execute<{ criterion: number; block: number; hex: string }>(sql`
    with ${bitmapsFor(scope, criteria)}
    select criterion, block, encode(substr(varbit_send(bits), 5), 'hex') as hex
    from (select ${sql.raw(String(MEMBERS))} as criterion, * from members union all select * from meeting) bitmaps`);

  const blocks = new Map<number, Block>();
  for (const { criterion, block, hex } of rows) {
    const read = blocks.get(block) ?? { block, members: NOBODY, meeting: criteria.map(() => NOBODY) };
    if (criterion === MEMBERS) read.members = BigInt(`0x${hex}`);
    else read.meeting[criterion] = BigInt(`0x${hex}`);
    blocks.set(block, read);
  }
  return [...blocks.values()].sort((a, b) => a.block - b.block);
}

/** For each criterion, how many members meet both it and `common`. */
export async function countMembers(
  db: Db,
  scope: Scope,
  criteria: Criterion[],
  common: Criterion,
): Promise<number[]> {
  await refreshIndex(db);
  const { rows } = await db.execute<{ criterion: number; people: number }>(sql`
    with ${bitmapsFor(scope, [...criteria, common])}, eligible as materialized (
      select block, members.bits & meeting.bits as bits from members join meeting using (block)
      where criterion = ${criteria.length}
    )
    select criterion, sum(bit_count(meeting.bits & eligible.bits))::int as people
    from meeting join eligible using (block) where criterion < ${criteria.length} group by criterion`);
  const counts = criteria.map(() => 0);
  for (const { criterion, people } of rows) counts[criterion] = people;
  return counts;
}
