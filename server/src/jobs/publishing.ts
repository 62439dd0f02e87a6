import type { jobRoutes } from '@shoal/core/contract/jobs';
import { invalid } from '@shoal/core/errors';
import { validateAudience } from '@shoal/core/rules/audience';
import { eq } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import { announce } from './announcing';
import { findOwnJob } from './queries';
import { jobs } from './schema';

export const publishJob: Handler<typeof jobRoutes.publish> = ({ db, caller, now }, { id }) =>
  db.transaction(async (tx) => {
    const job = await findOwnJob(tx, caller, id, { lock: true });
    if (job.status === 'open') return job;
    if (job.status !== 'draft')
      throw invalid('Only a draft can be published. Duplicate this job to run it again.');
    validateAudience(job);
    await tx.update(jobs).set({ status: 'open', published_at: now }).where(eq(jobs.id, id));
    await announce(tx, id);
    return { ...job, status: 'open' };
  });

export const closeJob: Handler<typeof jobRoutes.close> = ({ db, caller }, { id }) =>
  db.transaction(async (tx) => {
    const job = await findOwnJob(tx, caller, id, { lock: true });
    if (job.status === 'draft') throw invalid('A draft was never open. Delete it instead.');
    await tx.update(jobs).set({ status: 'closed' }).where(eq(jobs.id, id));
    return { ...job, status: 'closed' };
  });
