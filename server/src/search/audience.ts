import { GOOD_FIT, type Requirements } from '@shoal/core/rules/fit';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import type { Scope } from './blocks';
import { rankTalent } from './ranking';

const AUDIENCE_BATCH_SIZE = 20_000;

/** Imported people have no `email`, and no inbox. */
function selectRecipients(userSeqs: number[]): SQL {
  return sql`select id as user_id from users where seq = any(${sql.param(userSeqs)}) and email is not null`;
}

/** Yields the members of the job's pools whose fit is at least `GOOD_FIT`, as disjoint audiences for `broadcast`. */
export async function* generateJobAudiences(
  db: Db,
  job: Scope & Requirements,
  today: string,
): AsyncGenerator<SQL> {
  let userSeqs: number[] = [];
  for (const { score, seq } of await rankTalent(db, job, job, today)) {
    if (score < GOOD_FIT) break;
    userSeqs.push(seq);
    if (userSeqs.length < AUDIENCE_BATCH_SIZE) continue;
    yield selectRecipients(userSeqs);
    userSeqs = [];
  }
  if (userSeqs.length > 0) yield selectRecipients(userSeqs);
}
