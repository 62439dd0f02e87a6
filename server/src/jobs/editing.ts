import type { jobRoutes } from '@shoal/core/contract/jobs';
import { invalid } from '@shoal/core/errors';
import { eq } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import { nameColumns } from '../platform/db/match-keys';
import { only } from '../platform/db/sql';
import { checkOwnPools } from '../pools/access';
import { findOwnJob } from './queries';
import { jobPools, jobs, jobSkills } from './schema';
import { searchColumns } from './search-columns';

export const createJob: Handler<typeof jobRoutes.create> = (
  { db, caller },
  { skills, pool_ids, ...fields },
) =>
  db.transaction(async (tx) => {
    await checkOwnPools(tx, caller, 'pool_ids', pool_ids);
    const job = only(
      await tx
        .insert(jobs)
        .values({
          ...fields,
          ...searchColumns({ ...fields, skills }),
          skills,
          company_id: caller.company_id,
          contact_id: caller.id,
        })
        .returning(),
    );
    const skillRows = skills.map(({ name, min_level }, position) => ({
      job_id: job.id,
      min_level,
      position,
      ...nameColumns(name),
    }));
    if (skills.length > 0) await tx.insert(jobSkills).values(skillRows);
    if (pool_ids.length > 0)
      await tx.insert(jobPools).values(pool_ids.map((pool_id) => ({ job_id: job.id, pool_id })));
    return { ...job, skills, pool_ids };
  });

export const publishJob: Handler<typeof jobRoutes.publish> = ({ db, caller }, { id }) =>
  db.transaction(async (tx) => {
    const job = await findOwnJob(tx, caller, id, { lock: true });
    if (job.status === 'open') return job;
    if (job.status !== 'draft')
      throw invalid('Only a draft can be published. Duplicate this job to run it again.');
    if (job.pool_ids.length === 0) throw invalid('Choose at least one pool to publish to.', 'pool_ids');
    await tx.update(jobs).set({ status: 'open' }).where(eq(jobs.id, id));
    return { ...job, status: 'open' };
  });
