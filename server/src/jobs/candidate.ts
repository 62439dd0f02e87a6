import { found } from '@shoal/core/errors';
import { dateIn } from '@shoal/core/rules/dates';
import { type Candidate, indexSkills, type SkillIndex } from '@shoal/core/rules/fit';
import { groupBy } from '@shoal/core/rules/groups';
import type { JobIndex } from '@shoal/core/rules/job-index';
import type { Stage } from '@shoal/core/rules/stages';
import { eq, sql } from 'drizzle-orm';
import type { Talent } from '../accounts/caller';
import { users } from '../accounts/schema';
import type { Db } from '../platform/db/connect';
import type { Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, select } from '../platform/db/prepared';
import { rowsOf } from '../platform/db/sql';
import { selectDataVersion } from '../platform/db/versioned-cache';
import { candidateColumns } from '../profiles/queries';
import { profiles } from '../profiles/schema';
import { getOpenJobIndex, type OpenJob } from './open-jobs';
import { jobs } from './schema';

/** A company that owns at least one of the talent's pools. */
interface Employer {
  id: string;
  name: string;
  time_zone: string;
  /** The company's pools of which the talent is a member. */
  pool_ids: string[];
  jobs_version: string;
}

interface Application {
  job_id: string;
  stage: Stage;
  known_to_talent: true;
}

export interface JobCandidate extends Candidate {
  employers: Employer[];
  applications: Application[];
}

const queryCandidate = definePreparedQuery(({ userId }: Placeholders<{ userId: string }>) => {
  const employers = rowsOf<Employer>(sql`
    select company.id, company.name, time_zone, array_agg(pool.id) as pool_ids,
      ${selectDataVersion(jobs, sql`company.id`)} as jobs_version
    from pool_members join pools pool on pool.id = pool_id join companies company on company.id = pool.company_id
    where pool_members.user_id = ${users.id} and status = 'member' group by company.id`);
  const applications = rowsOf<Application>(sql`
    select job_id, stage, known_to_talent from pipeline_entries where talent_id = ${users.id} and known_to_talent`);
  return select({ ...candidateColumns, employers, applications })
    .from(users)
    .innerJoin(profiles, eq(profiles.user_id, users.id))
    .where(eq(users.id, userId));
});

export async function findJobCandidate(db: Db, caller: Talent): Promise<JobCandidate> {
  const [candidate] = await queryCandidate(db, { userId: caller.id });
  return found(candidate, 'profile');
}

export interface EmployerJobs {
  companyName: string;
  openJobs: JobIndex<OpenJob>;
  /** As of the employer's local date: a certification can be expired in one time zone and valid in another. */
  skillIndex: SkillIndex;
  /** Whether `job` is published to one of the candidate's pools. */
  isVisible: (job: OpenJob) => boolean;
}

export function loadEmployerJobs(db: Db, candidate: JobCandidate, now: Date): Promise<EmployerJobs[]> {
  const employersByZone = groupBy(candidate.employers, ({ time_zone }) => time_zone);
  const loads = [...employersByZone].flatMap(([timeZone, employers]) => {
    const skillIndex = indexSkills(candidate, dateIn(timeZone, now));
    return employers.map(async ({ id, name, pool_ids, jobs_version }) => ({
      companyName: name,
      openJobs: await getOpenJobIndex(db, id, jobs_version),
      skillIndex,
      isVisible: (job: OpenJob) => job.pool_ids.some((poolId) => pool_ids.includes(poolId)),
    }));
  });
  return Promise.all(loads);
}
