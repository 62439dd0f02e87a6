import type { Funnel, Job, JobDetail, JobFilters } from '@shoal/core/contract/jobs';
import { found } from '@shoal/core/errors';
import { STAGES } from '@shoal/core/rules/stages';
import { matchKey } from '@shoal/core/rules/text';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import type { Db } from '../platform/db/connect';
import type { Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, select } from '../platform/db/prepared';
import { subquery } from '../platform/db/sql';
import { jobs } from './schema';

const { id, company_id, title, city, remote, start_date, end_date, openings, filled, status } = jobs;

export const listedJobColumns = {
  id,
  company_id,
  title,
  city,
  remote,
  start_date,
  end_date,
  openings,
  filled,
  status,
};

export const jobColumns = {
  ...listedJobColumns,
  description: jobs.description,
  skills: jobs.skills,
  revision: jobs.revision,
  pool_ids: subquery<string[]>(sql`array(select pool_id from job_pools where job_id = ${jobs.id})`),
};

export const companyNameColumn = subquery<string>(
  sql`select name from companies where id = ${jobs.company_id}`,
);

export const contactColumn = subquery<JobDetail['contact']>(sql`
  select json_build_object('id', id, 'name', display_name) from users where company_id = ${jobs.company_id}
  order by id is distinct from ${jobs.contact_id}, role <> 'admin', created_at limit 1`);

const STAGE_COUNTS = sql.raw(
  STAGES.map((stage) => `'${stage}', count(*) filter (where stage = '${stage}')`).join(),
);

export const funnelColumn = subquery<Funnel>(
  sql`select json_build_object(${STAGE_COUNTS}) from pipeline_entries where job_id = ${jobs.id}`,
);

/** `poolIds` is an array, or a subquery in brackets. */
export function publishedTo(poolIds: string[] | SQL): SQL {
  const pools = Array.isArray(poolIds) ? sql`(${sql.param(poolIds)})` : poolIds;
  return sql`exists (select from job_pools where job_id = ${jobs.id} and pool_id = any ${pools})`;
}

export function matching({ q, city, remote }: JobFilters): SQL | undefined {
  const patterns = matchKey(q ?? '')
    .split(' ')
    .map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return and(
    q ? sql`${jobs.search_key} like all(${sql.param(patterns)})` : undefined,
    city === undefined ? undefined : eq(jobs.city_key, matchKey(city)),
    remote === undefined ? undefined : eq(jobs.remote, remote),
  );
}

const queryOwnJob = definePreparedQuery(
  ({ id, companyId, lock }: Placeholders<{ id: string; companyId: string; lock: boolean }>) => {
    const query = select(jobColumns)
      .from(jobs)
      .where(and(eq(jobs.id, id), eq(jobs.company_id, companyId)));
    return lock ? query.for('no key update') : query;
  },
);

/** With `lock`, nobody else can change the job or hire for it until the transaction ends. */
export async function findOwnJob(db: Db, caller: Staff, id: string, { lock = false } = {}): Promise<Job> {
  const [job] = await queryOwnJob(db, { id, companyId: caller.company_id, lock });
  return found(job, 'job');
}
