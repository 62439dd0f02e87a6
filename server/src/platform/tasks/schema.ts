import { bigint, pgTable } from 'drizzle-orm/pg-core';
import { instantOfInsert } from '../db/columns';

/** One row for each long-running job of `graphile_worker.jobs`, while its process is alive. */
export const taskLeases = pgTable('task_leases', {
  job_id: bigint({ mode: 'number' }).primaryKey(),
  renewed_at: instantOfInsert(),
});
