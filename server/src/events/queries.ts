import { found } from '@shoal/core/errors';
import type { Answer } from '@shoal/core/rules/events';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import type { Db } from '../platform/db/connect';
import { keyset } from '../platform/db/keyset';
import { subquery } from '../platform/db/sql';
import { poolsOf } from '../pools/access';
import { events } from './schema';

export type EventRow = typeof events.$inferSelect;
export type SeenEvent = EventRow & {
  company_name: string;
  pool_name: string;
  answer: Answer | null;
  position: string[];
};

export const EVENT_COLUMNS = {
  ...getTableColumns(events),
  company_name: subquery<string>(sql`select name from companies where id = ${events.company_id}`),
};

export const soonestFirst = keyset('asc', events.starts_at, events.id);

export function eventVisibleTo(caller: Talent | Staff): SQL {
  return sql`${events.pool_id} in ${poolsOf(caller)}`;
}

export function answerOf(caller: Talent | Staff): SQL<Answer | null> {
  return subquery(sql`select answer from rsvps where user_id = ${caller.id} and event_id = ${events.id}`);
}

export function selectEvents(
  db: Db,
  caller: Talent | Staff,
  where: SQL | undefined,
  { limit = 1, lock = false },
): Promise<SeenEvent[]> {
  const query = db
    .select({
      ...EVENT_COLUMNS,
      pool_name: subquery<string>(sql`select name from pools where id = ${events.pool_id}`),
      answer: answerOf(caller),
      position: soonestFirst.position,
    })
    .from(events)
    .where(and(eventVisibleTo(caller), where))
    .orderBy(...soonestFirst.order)
    .limit(limit);
  return lock ? query.for('no key update') : query;
}

export async function findEvent(
  db: Db,
  caller: Talent | Staff,
  id: string,
  { lock = false } = {},
): Promise<SeenEvent> {
  const [event] = await selectEvents(db, caller, eq(events.id, id), { lock });
  return found(event, 'event');
}
