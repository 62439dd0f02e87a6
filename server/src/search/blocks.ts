import { sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import { definePreparedQuery } from '../platform/db/prepared';
import { only, rowsOf } from '../platform/db/sql';
import { type Bitmap, NOBODY } from './bitmaps';
import { refreshIndex } from './indexing';
import { readBitmaps } from './postings';
import { backlog, type IndexBlock } from './schema';
import { duplicatesPoolMember, isInAnyPool } from './terms';

/** A company's pools: the ones named, or all of them if none is. */
export interface Scope {
  company_id: string;
  pool_ids: string[];
}

export interface MemberBlock extends IndexBlock {
  members: Bitmap;
}

const getIndexStateQuery = definePreparedQuery((db) =>
  db
    .select({
      hasBacklog: sql<boolean>`min(${backlog.id}) is not null`,
      blocks: rowsOf<IndexBlock>(sql`select block, version from search_blocks order by block`),
      poolIds: sql<string[]>`to_json(array(
        select id from pools where company_id = ${sql.placeholder('companyId')} order by id))`,
    })
    .from(backlog)
    .prepare('read_index_state'),
);

/** The blocks in which `scope` has members, in order. Applies the backlog first, so that no search is stale. */
export async function readMemberBlocks(db: Db, { company_id, pool_ids }: Scope): Promise<MemberBlock[]> {
  const stateQuery = getIndexStateQuery(db);
  let state = only(await stateQuery.execute({ companyId: company_id }));
  if (state.hasBacklog) {
    await refreshIndex(db);
    state = only(await stateQuery.execute({ companyId: company_id }));
  }
  const poolIds = state.poolIds.filter((id) => pool_ids.length === 0 || pool_ids.includes(id));
  const blocks = await readBitmaps(db, state.blocks, [isInAnyPool(poolIds), duplicatesPoolMember(poolIds)]);
  return blocks
    .map(({ block, version, bitmaps: [members = NOBODY, duplicates = NOBODY] }) => ({
      block,
      version,
      members: members & ~duplicates,
    }))
    .filter(({ members }) => members !== NOBODY);
}
