import type { Candidacy } from '@shoal/core/contract/pipeline';
import { found, notFound } from '@shoal/core/errors';
import { dateIn } from '@shoal/core/rules/dates';
import { assessFit, type Candidate, type Requirements } from '@shoal/core/rules/fit';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { users } from '../accounts/schema';
import { companyNameColumn } from '../jobs/queries';
import { jobs } from '../jobs/schema';
import type { Db } from '../platform/db/connect';
import { isAnyOf, subquery } from '../platform/db/sql';
import { candidateColumns } from '../profiles/queries';
import { profiles } from '../profiles/schema';
import { workedWithUs } from '../profiles/work-record';
import { isWithdrawn } from './history';
import { pipelineEntries } from './schema';

/** An entry, with what a notice says of its job. */
export interface Card extends Omit<Candidacy, 'updated_at'> {
  updated_at: Date;
  job: { title: string; company_name: string };
}

/** For a select that joins `users` and, loosely, `profiles`: a hire outlives the profile of a deleted account. */
export const cardColumns = {
  ...getTableColumns(pipelineEntries),
  ...candidateColumns,
  talent_name: users.display_name,
  withdrawn: isWithdrawn,
  headline: sql<string>`coalesce(${profiles.headline}, '')`,
  has_account: sql<boolean>`${users.email} is not null`,
  note_count: subquery<number>(
    sql`select count(*)::int from pipeline_notes where entry_id = ${pipelineEntries.id}`,
  ),
};

type Scorable = Omit<Candidate, 'remote_ok'> & { remote_ok: boolean | null; score_at_hire: number | null };

function hasProfile(row: Scorable): row is Scorable & Candidate {
  return row.remote_ok !== null;
}

export function addFit<Row extends Scorable>(
  row: Row,
  job: Requirements,
  today: string,
): Row & Pick<Candidacy, 'fit' | 'fit_score'> {
  const fit = hasProfile(row) ? assessFit(job, row, today) : null;
  return { fit, fit_score: row.score_at_hire ?? fit?.score ?? 0, ...row };
}

export async function cardsWhere(db: Db, caller: Staff, where: SQL | undefined, now: Date): Promise<Card[]> {
  const { title, skills, start_date, city, remote } = jobs;
  const rows = await db
    .select({
      ...cardColumns,
      worked_with_us: workedWithUs(caller.company_id, users.id),
      assignment_id: subquery<string | null>(
        sql`select id from assignments where talent_id = ${users.id} and job_id = ${jobs.id}`,
      ),
      job: { title, skills, start_date, city, remote, company_name: companyNameColumn },
    })
    .from(pipelineEntries)
    .innerJoin(jobs, eq(jobs.id, pipelineEntries.job_id))
    .innerJoin(users, eq(users.id, pipelineEntries.talent_id))
    .leftJoin(profiles, eq(profiles.user_id, users.id))
    .where(and(where, eq(jobs.company_id, caller.company_id)));
  const today = dateIn(caller.company_zone, now);
  return rows.map((row) => addFit(row, row.job, today));
}

export async function findCard(db: Db, caller: Staff, id: string, now: Date): Promise<Card> {
  const [card] = await cardsWhere(db, caller, eq(pipelineEntries.id, id), now);
  return found(card, 'candidate');
}

export async function findCards(
  db: Db,
  caller: Staff,
  jobId: string,
  ids: string[],
  now: Date,
): Promise<Card[]> {
  const named = and(eq(pipelineEntries.job_id, jobId), isAnyOf(pipelineEntries.id, ids));
  const cards = await cardsWhere(db, caller, named, now);
  if (cards.length < ids.length) throw notFound('candidate');
  return cards;
}
