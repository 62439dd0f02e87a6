import type { Stage } from '@shoal/core/rules/stages';
import { sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';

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
