import type { JobDetail, jobRoutes } from '@shoal/core/contract/jobs';
import { found } from '@shoal/core/errors';
import { dateIn } from '@shoal/core/rules/dates';
import { assessFit, type Fit } from '@shoal/core/rules/fit';
import { applicationStatus } from '@shoal/core/rules/stages';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import type { Staff, Talent } from '../accounts/caller';
import { companies } from '../companies/schema';
import { pipelineEntries } from '../pipeline/schema';
import type { Handler, Result } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { keyset, toPage } from '../platform/db/keyset';
import { rowsOf } from '../platform/db/sql';
import { poolsOf } from '../pools/access';
import {
  companyNameColumn,
  contactColumn,
  funnelColumn,
  jobColumns,
  listedJobColumns,
  matching,
  publishedTo,
} from './queries';
import { listJobsByFit } from './ranking';
import { jobs } from './schema';
import { findJobCandidate } from './candidate';

const newestFirst = keyset('desc', jobs.created_at, jobs.id);
const hasApplicants = sql`exists (select from pipeline_entries where job_id = ${jobs.id} and stage = 'interested')`;

export const listJobs: Handler<typeof jobRoutes.list> = async ({ db, caller, now }, input) => {
  if (caller.role === 'talent') return listJobsByFit(db, caller, input, now);
  const { status, pool_id, applicants, cursor, limit } = input;
  const rows = await db
    .select({
      ...listedJobColumns,
      company_name: companyNameColumn,
      funnel: funnelColumn,
      position: newestFirst.position,
    })
    .from(jobs)
    .where(
      and(
        eq(jobs.company_id, caller.company_id),
        status && eq(jobs.status, status),
        pool_id ? publishedTo([pool_id]) : undefined,
        applicants ? hasApplicants : undefined,
        matching(input),
        newestFirst.after(cursor),
      ),
    )
    .orderBy(...newestFirst.order)
    .limit(limit + 1);
  return toPage(rows, limit);
};

const detailColumns = {
  ...jobColumns,
  published_at: jobs.published_at,
  company_name: companyNameColumn,
  contact: contactColumn,
};

function poolsSharedWith(caller: Talent | Staff): SQL<JobDetail['pools']> {
  return rowsOf(sql`
    select id, name from pools join job_pools on pool_id = id
    where job_id = ${jobs.id} and id in ${poolsOf(caller)} order by name`);
}

/** Talent see a job while it is open to one of their pools, and for good once they have applied or had an offer. */
export async function findJobForTalent(
  db: Db,
  caller: Talent,
  id: string,
  now: Date,
): Promise<Result<typeof jobRoutes.get> & { fit: Fit }> {
  const { stage, known_to_talent } = pipelineEntries;
  const [row] = await db
    .select({
      ...detailColumns,
      pools: poolsSharedWith(caller),
      time_zone: companies.time_zone,
      entry: { stage, known_to_talent },
    })
    .from(jobs)
    .innerJoin(companies, eq(companies.id, jobs.company_id))
    .leftJoin(
      pipelineEntries,
      and(eq(pipelineEntries.job_id, jobs.id), eq(pipelineEntries.talent_id, caller.id)),
    )
    .where(
      and(eq(jobs.id, id), or(known_to_talent, and(eq(jobs.status, 'open'), publishedTo(poolsOf(caller))))),
    );
  const job = found(row, 'job');
  const fit = assessFit(job, await findJobCandidate(db, caller), dateIn(job.time_zone, now));
  const pool_ids = job.pools.map((pool) => pool.id);
  return { ...job, pool_ids, fit, application: job.entry && applicationStatus(job.entry) };
}

export const getJob: Handler<typeof jobRoutes.get> = async ({ db, caller, now }, { id }) => {
  if (caller.role === 'talent') return findJobForTalent(db, caller, id, now);
  const [job] = await db
    .select({ ...detailColumns, pools: poolsSharedWith(caller), funnel: funnelColumn })
    .from(jobs)
    .where(and(eq(jobs.id, id), eq(jobs.company_id, caller.company_id)));
  return found(job, 'job');
};
