import type { EntryAction } from '@shoal/core/rules/entries';
import { sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';

interface Subjects {
  time_entry_ids?: readonly string[];
  expense_ids?: readonly string[];
}

interface Step {
  action: Exclude<EntryAction, 'created'>;
  actor_id: string;
  at: Date;
  detail?: string | null;
}

/** Adds one step to the history of each entry, in one statement. Give it the transaction of the cause. */
export async function recordHistory(
  tx: Db,
  { time_entry_ids = [], expense_ids = [] }: Subjects,
  { action, actor_id, at, detail = null }: Step,
): Promise<void> {
  if (time_entry_ids.length + expense_ids.length === 0) return;
  await tx.execute(sql`
    insert into entry_history (time_entry_id, expense_id, action, actor_id, at, detail)
    select subject.*, ${action}::entry_action, ${actor_id}::uuid, ${at}::timestamptz, ${detail}::text
    from (
      select unnest(${sql.param(time_entry_ids)}::uuid[]), null::uuid
      union all select null, unnest(${sql.param(expense_ids)}::uuid[])
    ) subject`);
}
