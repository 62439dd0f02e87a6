import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { subquery } from '../platform/db/sql';

/** A person's name as a column. Records hold ids and never names, so a deleted account's name is gone from all of them. */
export function nameOf(userId: SQLWrapper): SQL<string> {
  return subquery(sql`select display_name from users named where named.id = ${userId}`);
}
