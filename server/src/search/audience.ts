import { GOOD_FIT, type Requirements } from '@shoal/core/rules/fit';
import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import type { Scope } from './blocks';
import { readFitBlocks } from './fit-blocks';
import { scanByScore } from './ranking';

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
  for (const block of await readFitBlocks(db, job, job, today)) {
    const userSeqs: number[] = [];
    scanByScore(block, GOOD_FIT, ({ seq }) => {
      userSeqs.push(seq);
      return GOOD_FIT;
    });
    if (userSeqs.length > 0) yield selectRecipients(userSeqs);
  }
}
