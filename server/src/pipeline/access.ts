import { found } from '@shoal/core/errors';
import { and, eq } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { jobs } from '../jobs/schema';
import type { Db } from '../platform/db/connect';
import { pipelineEntries } from './schema';

/** Refuses an entry of another company as a `what` that is not there. */
export async function checkOwnEntry(db: Db, caller: Staff, id: string, what = 'candidate'): Promise<void> {
  const [entry] = await db
    .select({ id: pipelineEntries.id })
    .from(pipelineEntries)
    .innerJoin(jobs, eq(jobs.id, pipelineEntries.job_id))
    .where(and(eq(pipelineEntries.id, id), eq(jobs.company_id, caller.company_id)));
  found(entry, what);
}
