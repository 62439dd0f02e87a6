import type { entryRoutes } from '@shoal/core/contract/entries';
import { found } from '@shoal/core/errors';
import type { EntryAction, FieldChange } from '@shoal/core/rules/entries';
import { and, eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { nameOf } from '../accounts/queries';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { keyset, toPage } from '../platform/db/keyset';
import { type EntryTable, entryVisibleTo } from './access';
import { entryHistory } from './schema';

interface Subjects {
  time_entry_ids?: readonly string[];
  expense_ids?: readonly string[];
}

interface Step {
  action: Exclude<EntryAction, 'created'>;
  actor_id: string;
  at: Date;
  detail?: string | null;
  changes?: FieldChange[];
}

/** Adds one step to the history of each entry, in one statement. Give it the transaction of the cause. */
export async function recordHistory(
  tx: Db,
  { time_entry_ids = [], expense_ids = [] }: Subjects,
  { action, actor_id, at, detail = null, changes }: Step,
): Promise<void> {
  if (time_entry_ids.length + expense_ids.length === 0) return;
  await tx.execute(sql`
    insert into entry_history (time_entry_id, expense_id, action, actor_id, at, detail, changes)
    select subject.*, ${action}::entry_action, ${actor_id}::uuid, ${at}::timestamptz, ${detail}::text,
      ${changes ? JSON.stringify(changes) : null}::jsonb
    from (
      select unnest(${sql.param(time_entry_ids)}::uuid[]), null::uuid
      union all select null, unnest(${sql.param(expense_ids)}::uuid[])
    ) subject`);
}

const latestStepFirst = keyset('desc', entryHistory.seq);

/** `subject` is the column of the history that points to `table`. */
export function historyOf(table: EntryTable, subject: PgColumn): Handler<typeof entryRoutes.timeHistory> {
  return async ({ db, caller }, { id, cursor, limit }) => {
    const [origin] = await db
      .select({ actor_name: nameOf(table.entered_by), at: table.created_at })
      .from(table)
      .where(and(eq(table.id, id), entryVisibleTo(caller, table)));
    const creation = { ...found(origin, 'entry'), action: 'created' as const, detail: null, changes: [] };

    const rows = await db
      .select({
        action: entryHistory.action,
        actor_name: nameOf(entryHistory.actor_id),
        at: entryHistory.at,
        detail: entryHistory.detail,
        changes: sql<FieldChange[]>`coalesce(${entryHistory.changes}, '[]')`,
        position: latestStepFirst.position,
      })
      .from(entryHistory)
      .where(and(eq(subject, id), latestStepFirst.after(cursor)))
      .orderBy(...latestStepFirst.order)
      .limit(limit + 1);
    return toPage([...rows, { ...creation, position: '[]' }], limit);
  };
}
