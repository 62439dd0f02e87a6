import type { pipelineRoutes } from '@shoal/core/contract/pipeline';
import type { Stage } from '@shoal/core/rules/stages';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { nameOf } from '../accounts/queries';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { keyset, toPage } from '../platform/db/keyset';
import { subquery } from '../platform/db/sql';
import { checkOwnEntry } from './access';
import { pipelineEntries, pipelineMoves } from './schema';

export interface Move {
  entry_id: string;
  /** Null when the move made the entry. */
  from_stage: Stage | null;
  stage: Stage;
}

/** Give it the transaction that moves the cards. */
export async function recordMoves(tx: Db, moves: Move[], movedBy: string, now: Date): Promise<void> {
  if (moves.length === 0) return;
  await tx.execute(sql`
    insert into pipeline_moves (entry_id, from_stage, stage, moved_by, moved_at)
    select entry_id, from_stage, stage, ${movedBy}::uuid, ${now}::timestamptz
    from json_to_recordset(${JSON.stringify(moves)}::json) as move(entry_id uuid, from_stage stage, stage stage)`);
}

/** For a select on the entries: it was the talent who moved this one to rejected. */
export const isWithdrawn = subquery<boolean>(sql`
  ${pipelineEntries.stage} = 'rejected' and ${pipelineEntries.talent_id} is not distinct from (
    select moved_by from pipeline_moves where entry_id = ${pipelineEntries.id} order by seq desc limit 1)`);

const latestFirst = keyset('desc', pipelineMoves.seq);

export async function stageBeforeHire(db: Db, entryId: string): Promise<Stage> {
  const [hire] = await db
    .select()
    .from(pipelineMoves)
    .where(
      and(
        eq(pipelineMoves.entry_id, entryId),
        eq(pipelineMoves.stage, 'hired'),
        ne(pipelineMoves.from_stage, 'hired'),
      ),
    )
    .orderBy(...latestFirst.order)
    .limit(1);
  return hire?.from_stage ?? 'offered';
}

export const listMoves: Handler<typeof pipelineRoutes.history> = async (
  { db, caller },
  { id, cursor, limit },
) => {
  await checkOwnEntry(db, caller, id);
  const rows = await db
    .select({
      ...getTableColumns(pipelineMoves),
      moved_by_name: nameOf(pipelineMoves.moved_by),
      position: latestFirst.position,
    })
    .from(pipelineMoves)
    .where(and(eq(pipelineMoves.entry_id, id), latestFirst.after(cursor)))
    .orderBy(...latestFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};
