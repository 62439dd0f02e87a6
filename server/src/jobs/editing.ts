import { jobInput, type jobRoutes } from '@shoal/core/contract/jobs';
import type { Parsed } from '@shoal/core/contract/route';
import { invalid } from '@shoal/core/errors';
import { getStatusAfterEdit } from '@shoal/core/rules/jobs';
import { validateRevision } from '@shoal/core/rules/revisions';
import { eq } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { users } from '../accounts/schema';
import { isStaffMember } from '../companies/access';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { nameColumns } from '../platform/db/match-keys';
import { only } from '../platform/db/sql';
import { checkOwnPools } from '../pools/access';
import { announce } from './announcing';
import { findOwnJob } from './queries';
import { jobPools, jobs, jobSkills } from './schema';
import { buildSearchColumns } from './search-columns';

type JobInput = Parsed<typeof jobRoutes.create>;

async function checkReferences(tx: Db, caller: Staff, { pool_ids, contact_id }: JobInput): Promise<void> {
  await checkOwnPools(tx, caller, 'pool_ids', pool_ids);
  if (contact_id && !(await tx.$count(users, isStaffMember(caller.company_id, contact_id)))) {
    throw invalid("Choose a contact from your company's staff.", 'contact_id');
  }
}

async function insertSkillsAndPools(tx: Db, job_id: string, { skills, pool_ids }: JobInput): Promise<void> {
  const skillRows = skills.map(({ name, min_level }, position) => ({
    job_id,
    min_level,
    position,
    ...nameColumns(name),
  }));
  if (skills.length > 0) await tx.insert(jobSkills).values(skillRows);
  if (pool_ids.length > 0) await tx.insert(jobPools).values(pool_ids.map((pool_id) => ({ job_id, pool_id })));
}

export const createJob: Handler<typeof jobRoutes.create> = ({ db, caller }, input) =>
  db.transaction(async (tx) => {
    await checkReferences(tx, caller, input);
    const { pool_ids, contact_id = caller.id, ...fields } = input;
    const job = only(
      await tx
        .insert(jobs)
        .values({ ...fields, ...buildSearchColumns(input), contact_id, company_id: caller.company_id })
        .returning(),
    );
    await insertSkillsAndPools(tx, job.id, input);
    return { ...job, pool_ids };
  });

export const updateJob: Handler<typeof jobRoutes.update> = ({ db, caller }, { id, revision, ...input }) =>
  db.transaction(async (tx) => {
    const job = await findOwnJob(tx, caller, id, { lock: true });
    validateRevision(job, revision, 'job');
    const status = getStatusAfterEdit(job, input);
    await checkReferences(tx, caller, input);
    const { pool_ids, ...fields } = input;
    const changes = { ...fields, status, revision: job.revision + 1 };
    await tx
      .update(jobs)
      .set({ ...changes, ...buildSearchColumns(input) })
      .where(eq(jobs.id, id));
    await tx.delete(jobSkills).where(eq(jobSkills.job_id, id));
    await tx.delete(jobPools).where(eq(jobPools.job_id, id));
    await insertSkillsAndPools(tx, id, input);
    if (status === 'open') await announce(tx, id);
    return { ...job, ...changes, pool_ids };
  });

export const duplicateJob: Handler<typeof jobRoutes.duplicate> = async (context, { id }) =>
  // Parsing leaves only what an author writes.
  createJob(context, jobInput.parse(await findOwnJob(context.db, context.caller, id)));

export const deleteDraft: Handler<typeof jobRoutes.remove> = ({ db, caller }, { id }) =>
  db.transaction(async (tx) => {
    const job = await findOwnJob(tx, caller, id, { lock: true });
    if (job.status !== 'draft') throw invalid('Only a draft can be deleted. Close this job instead.');
    await tx.delete(jobs).where(eq(jobs.id, id));
    return {};
  });
