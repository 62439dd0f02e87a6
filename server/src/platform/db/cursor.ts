import { setImmediate } from 'node:timers/promises';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from './connect';

const FETCH_NEXT_BATCH = sql`fetch 250 from batches`;

/** Passes the rows of `query` to `onBatch` through a cursor. PostgreSQL reads the next batch while `onBatch` runs. */
export function forEachBatch<Row>(db: Db, query: SQL<Row>, onBatch: (rows: Row[]) => void): Promise<void> {
  return db.transaction(async (tx) => {
    const fetchBatch = async (): Promise<Row[]> => (await tx.execute(FETCH_NEXT_BATCH)).rows as Row[];
    await tx.execute(sql`declare batches no scroll cursor for ${query}`);
    let rows = await fetchBatch();
    while (rows.length > 0) {
      [rows] = await Promise.all([fetchBatch(), setImmediate(rows).then(onBatch)]);
    }
  });
}
