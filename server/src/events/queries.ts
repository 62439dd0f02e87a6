import { found } from '@shoal/core/errors';
import type { Answer } from '@shoal/core/rules/events';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import type { Db } from '../platform/db/connect';
import type { Bindable } from '../platform/db/placeholders';
import { subquery } from '../platform/db/sql';
import { poolsOf } from '../pools/access';
import { events } from './schema';

export type EventRow = typeof events.$inferSelect;
export type SeenEvent = EventRow & { company_name: string; pool_name: string; answer: Answer | null };

export const EVENT_COLUMNS = {
  ...getTableColumns(events),
  company_name: subquery<string>(sql`select name from companies where id = ${events.company_id}`),
  pool_name: subquery<string>(sql`select name from pools where id = ${events.pool_id}`),
};

export function eventVisibleTo(caller: Bindable<Talent | Staff>): SQL {
  return sql`${events.pool_id} in ${poolsOf(caller)}`;
}

export function answerOf(caller: Bindable<Talent | Staff>): SQL<Answer | null> {
  return subquery(sql`select answer from rsvps where user_id = ${caller.id} and event_id = ${events.id}`);
}

export async function findEvent(
  db: Db,
  caller: Talent | Staff,
  id: string,
  { lock = false } = {},
): Promise<SeenEvent> {
  const query = db
    .select({ ...EVENT_COLUMNS, answer: answerOf(caller) })
    .from(events)
    .where(and(eq(events.id, id), eventVisibleTo(caller)));
  const [event] = await (lock ? query.for('no key update') : query);
  return found(event, 'event');
}
