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

/** A talent as one who looks for work: their profile, and the companies whose pools they are in. */
export interface Seeker extends Candidate {
  employers: { id: string; time_zone: string; pool_ids: string[] }[];
}

export async function findSeeker(db: Db, caller: Talent): Promise<Seeker> {
  const employers = rowsOf<Seeker['employers'][number]>(sql`
    select company.id, company.time_zone, array_agg(pool.id) as pool_ids
    from pools pool join companies company on company.id = pool.company_id
    where pool.id in ${poolsOf(caller)} group by company.id`);
  const [seeker] = await db
    .select({ ...candidateColumns, employers })
    .from(users)
    .innerJoin(profiles, eq(profiles.user_id, users.id))
    .where(eq(users.id, caller.id));
  return found(seeker, 'profile');
}

export function poolIdsOf({ employers }: Seeker): string[] {
  return employers.flatMap(({ pool_ids }) => pool_ids);
}

function needsMetBy({ skills, certifications }: Candidate, today: string): string[] {
  const certified = certifications.filter((held) => !isExpired(held, today));
  return [
    ...skills.flatMap(({ name, level }) => needsUpTo(name, level)),
    ...certified.flatMap(({ name }) => needsUpTo(name, TOP_LEVEL)),
  ];
}

/**
 * The open jobs of the seeker's employers, each beside `seeker.meets`: the needs that they meet.
 * Those go by the employer's date, since a certificate can have expired in one zone and not yet in another.
 */
export function openJobsFor(seeker: Seeker, now: Date): SQL {
  const dated = seeker.employers.map(({ id, time_zone }) => ({ id, today: dateIn(time_zone, now) }));
  const byDate = [...new Set(dated.map(({ today }) => today))].map((date) => ({
    company_ids: dated.filter(({ today }) => today === date).map(({ id }) => id),
    meets: needsMetBy(seeker, date),
  }));
  return sql`json_to_recordset(${JSON.stringify(byDate)}) as seeker(company_ids uuid[], meets text[])
    join jobs on jobs.company_id = any(seeker.company_ids) and jobs.status = 'open'`;
}

export const NEEDS_MET = sql.raw(
  '(select count(*) from unnest(jobs.needs) need where need = any(seeker.meets))',
);
