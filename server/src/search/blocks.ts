import { sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import type { Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, select } from '../platform/db/prepared';
import { only, rowsOf } from '../platform/db/sql';
import type { Selection } from './counting';
import { refreshIndex } from './indexing';
import { EMPTY_SET } from './person-sets';
import { readSets } from './postings';
import { backlog, type IndexBlock } from './schema';
import { duplicatesPoolMember, isInAnyPool } from './terms';

/** A company's pools: the ones named, or all of them if none is. */
export interface Scope {
  company_id: string;
  pool_ids: string[];
}

interface MemberBlock extends IndexBlock {
  members: Selection;
}

const queryIndexState = definePreparedQuery(({ companyId }: Placeholders<{ companyId: string }>) =>
  select({
    hasBacklog: sql<boolean>`min(${backlog.id}) is not null`,
    blocks: rowsOf<IndexBlock>(sql`select block, version from search_blocks order by block`),
    poolIds: sql<string[]>`to_json(array(
        select id from pools where company_id = ${companyId} order by id))`,
  }).from(backlog),
);

/** The blocks in which `scope` has members, in order. Applies the backlog first, so that no search is stale. */
export async function readMemberBlocks(db: Db, { company_id, pool_ids }: Scope): Promise<MemberBlock[]> {
  let state = only(await queryIndexState(db, { companyId: company_id }));
  if (state.hasBacklog) {
    await refreshIndex(db);
    state = only(await queryIndexState(db, { companyId: company_id }));
  }
  const poolIds = state.poolIds.filter((id) => pool_ids.length === 0 || pool_ids.includes(id));
  const blocks = await readSets(db, state.blocks, [isInAnyPool(poolIds), duplicatesPoolMember(poolIds)]);
  return blocks.flatMap(({ block, version, sets: [members = EMPTY_SET, duplicates = EMPTY_SET] }) =>
    members === EMPTY_SET ? [] : { block, version, members: { included: [members], excluded: duplicates } },
  );
}
