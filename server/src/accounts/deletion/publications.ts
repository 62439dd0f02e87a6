import { eq, type SQL, sql } from 'drizzle-orm';
import { events } from '../../events/schema';
import { jobs } from '../../jobs/schema';
import { buildSearchColumns } from '../../jobs/search-columns';
import { newsPosts } from '../../news/schema';
import { notices } from '../../notices/schema';
import type { Db } from '../../platform/db/connect';
import { isAnyOf } from '../../platform/db/sql';
import type { users } from '../schema';
import { buildAddressPattern, buildExactPattern, redactColumn } from './redaction';

type Account = typeof users.$inferSelect;

// `jobs.title` is excluded, because closed pay runs show it and never change.
const PUBLICATIONS = [
  { table: jobs, columns: [jobs.description], linkPrefix: '/jobs/' },
  { table: events, columns: [events.title, events.description, events.venue], linkPrefix: '/events/' },
  { table: newsPosts, columns: [newsPosts.title, newsPosts.body], linkPrefix: '/news/' },
];

/** False for one word, which identifies nobody, and for a common phrase such as "of the". */
function isFullName(displayName: string): boolean {
  const [firstWord = '', ...otherWords] = displayName.split(' ');
  const lastWord = otherWords.at(-1);
  return lastWord !== undefined && ![firstWord, lastWord].some((word) => /^\p{Ll}/u.test(word));
}

function selectEmployerIds({ id, company_id }: Account): SQL {
  return sql`select company_id from assignments where talent_id = ${id} union select ${company_id}::uuid`;
}

/** The employers of `account` in which no other member of staff and no other hired person has the same name. */
function selectEmployerIdsWithoutNamesake(account: Account): SQL {
  return sql`
    select company_id from (${selectEmployerIds(account)}) employer
    where not exists (
      select from users namesake
      where name_key = ${account.name_key} and id <> ${account.id} and id in (
        select id from users where company_id = employer.company_id
        union all select talent_id from assignments where company_id = employer.company_id))`;
}

async function refreshJobSearchColumns(tx: Db, jobIds: string[]): Promise<void> {
  for (const job of await tx.select().from(jobs).where(isAnyOf(jobs.id, jobIds)))
    await tx.update(jobs).set(buildSearchColumns(job)).where(eq(jobs.id, job.id));
}

async function redactPattern(tx: Db, pattern: string, companyIds: SQL): Promise<void> {
  for (const { table, columns, linkPrefix } of PUBLICATIONS) {
    // The new `revision` stops an editor that is already open from saving the old text again.
    const rows = await tx
      .update(table)
      .set({ revision: sql`revision + 1` })
      .where(
        sql`company_id in (${companyIds}) and concat_ws(E'\\n', ${sql.join(columns, sql`, `)}) ~ ${pattern}`,
      )
      .returning({ id: table.id });
    if (rows.length === 0) continue;

    const ids = rows.map(({ id }) => id);
    const links = ids.map((id) => linkPrefix + id);
    for (const column of columns) await redactColumn(tx, column, isAnyOf(table.id, ids), pattern);
    await redactColumn(tx, notices.title, isAnyOf(notices.link, links), pattern);
    if (table === jobs) await refreshJobSearchColumns(tx, ids);
  }
}

/**
 * Redacts `account` in jobs, events and posts. Anyone can join an open pool under any name, so the name is redacted
 * only for the account's employers; the address is verified, so it is redacted for the companies of its pools too.
 * Must run before the memberships are deleted.
 */
export async function redactPublications(tx: Db, account: Account): Promise<void> {
  const { id, email, display_name } = account;
  const poolCompanyIds = sql`select company_id from pools join pool_members on pool_id = id where user_id = ${id}`;
  if (email)
    await redactPattern(
      tx,
      buildAddressPattern(email),
      sql`${selectEmployerIds(account)} union ${poolCompanyIds}`,
    );
  if (isFullName(display_name))
    await redactPattern(tx, buildExactPattern(display_name), selectEmployerIdsWithoutNamesake(account));
}
