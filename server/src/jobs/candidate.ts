import { TOP_LEVEL } from '@shoal/core/contract/skills';
import { found } from '@shoal/core/errors';
import { dateIn } from '@shoal/core/rules/dates';
import { type Candidate, isExpired } from '@shoal/core/rules/fit';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Talent } from '../accounts/caller';
import { users } from '../accounts/schema';
import type { Db } from '../platform/db/connect';
import { rowsOf } from '../platform/db/sql';
import { poolsOf } from '../pools/access';
import { candidateColumns } from '../profiles/queries';
import { profiles } from '../profiles/schema';
import { needsUpTo } from './search-columns';

export interface JobCandidate extends Candidate {
  /** The companies that own the pools the talent is a member of. */
  employers: { id: string; name: string; time_zone: string }[];
}

export async function findJobCandidate(db: Db, caller: Talent): Promise<JobCandidate> {
  const employers = rowsOf<JobCandidate['employers'][number]>(sql`
    select id, name, time_zone from companies where id in (select company_id from pools where id in ${poolsOf(caller)})`);
  const [candidate] = await db
    .select({ ...candidateColumns, employers })
    .from(users)
    .innerJoin(profiles, eq(profiles.user_id, users.id))
    .where(eq(users.id, caller.id));
  return found(candidate, 'profile');
}

/** The distinct `jobs.needs` tokens that the candidate meets on `date`. */
function listMetNeeds({ skills, certifications }: Candidate, date: string): string[] {
  const validCertifications = certifications.filter((certification) => !isExpired(certification, date));
  const skillTokens = skills.flatMap(({ name, level }) => needsUpTo(name, level));
  const certificationTokens = validCertifications.flatMap(({ name }) => needsUpTo(name, TOP_LEVEL));
  return [...new Set([...skillTokens, ...certificationTokens])];
}

/**
 * The CTE `candidate(company_ids, met_needs)`. It has one row per local date among the employers, because at `now`
 * a certification can be expired in one time zone and valid in another.
 */
export function buildCandidateCte(candidate: JobCandidate, now: Date): SQL {
  const employerDates = candidate.employers.map(({ id, time_zone }) => ({
    id,
    today: dateIn(time_zone, now),
  }));
  const distinctDates = [...new Set(employerDates.map(({ today }) => today))];
  const rows = distinctDates.map((date) => ({
    company_ids: employerDates.filter(({ today }) => today === date).map(({ id }) => id),
    met_needs: listMetNeeds(candidate, date),
  }));
  return sql`candidate as (
    select * from json_to_recordset(${JSON.stringify(rows)}) as input(company_ids uuid[], met_needs text[]))`;
}

/** The join condition between `jobs` and the `candidate` CTE. */
export const IS_OPEN_AT_EMPLOYER = sql`jobs.company_id = any(candidate.company_ids) and jobs.status = 'open'`;

/** Matches jobs of the caller's pools, or of `poolId` alone. `is true` selects a hashed subplan over one index probe per job. */
export function isPublishedToTalent(caller: Talent, poolId?: string): SQL {
  return sql`(jobs.id in (
    select job_id from job_pools where pool_id in ${poolsOf(caller)} ${sql`and pool_id = ${poolId}`.if(poolId)})) is true`;
}
