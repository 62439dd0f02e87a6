import { GOOD_FIT, type Requirements } from '@shoal/core/rules/fit';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import type { Scope } from './postings';
import { rankTalent, takeWhile } from './ranking';

/** The members of a job's pools whom it fits well, as an audience for `broadcast`. Imported people have no inbox. */
export async function wellFitting(db: Db, job: Scope & Requirements, today: string): Promise<SQL> {
  const ranks = takeWhile(await rankTalent(db, job, job, today), ({ score }) => score >= GOOD_FIT);
  return sql`select id as user_id from users where seq = any(${sql.param(ranks.map(({ seq }) => seq))}) and email is not null`;
}
