import type { Access } from '@shoal/core/rules/access';
import dayjs from 'dayjs';
import { eq, sql } from 'drizzle-orm';
import { defineBatchedQuery } from '../platform/db/batching';
import type { Db } from '../platform/db/connect';
import type { Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, select } from '../platform/db/prepared';
import { hideFromPlanner, subquery } from '../platform/db/sql';
import { tokenHash } from '../platform/secrets';
import { sessions, users } from './schema';

const SESSION_DAYS = 30;
/** `sessions.last_used_at` is updated at most this often, so that most reads cause no write. */
const LAST_USED_RESOLUTION_MS = 60_000;

interface Person {
  id: string;
  session_id: string;
  display_name: string;
}

type Newcomer = Person & { role: null };
export type Talent = Person & { role: 'talent' };
export type Staff = Person & { role: 'recruiter' | 'admin'; company_id: string; company_zone: string };
export type Caller = Newcomer | Talent | Staff;

export type CallerFor<A extends Access> = {
  anyone: null;
  'signed-in': Caller;
  'any-role': Talent | Staff;
  talent: Talent;
  staff: Staff;
  admin: Staff;
}[A];

/** A session last used before this has ended. */
export function sessionCutoff(now: Date): Date {
  return dayjs(now)
    .subtract(SESSION_DAYS * 24, 'hour')
    .toDate();
}

const querySessions = definePreparedQuery(
  ({ tokenHashes }: Placeholders<{ tokenHashes: readonly string[] }>) =>
    select({
      id: users.id,
      role: users.role,
      display_name: users.display_name,
      company_id: users.company_id,
      company_zone: subquery<string | null>(
        sql`select time_zone from companies where id = ${users.company_id}`,
      ),
      session_id: sessions.id,
      token_hash: sessions.token_hash,
      last_used_at: sessions.last_used_at,
    })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.user_id))
      .where(sql`${sessions.token_hash} = any(${hideFromPlanner(tokenHashes, 'text[]')})`),
);

const findSession = defineBatchedQuery(async (db, tokenHashes: readonly string[]) => {
  const rows = await querySessions(db, { tokenHashes });
  const rowsByHash = new Map(rows.map((row) => [row.token_hash, row]));
  return tokenHashes.map((hash) => rowsByHash.get(hash));
});

/** Waits for neither a row lock nor the disk: if an update is skipped or lost, the next request repeats it. */
const updateLastUse = definePreparedQuery(
  ({ ids, times }: Placeholders<{ ids: string[]; times: Date[] }>) => sql`
    update sessions set last_used_at = (${times}::timestamptz[])[array_position(${ids}::uuid[], id)]
    where id = any(array(
      select id from sessions where id = any(${hideFromPlanner(ids, 'uuid[]')}) for no key update skip locked))
    returning set_config('synchronous_commit', 'off', true)`,
);

const recordSessionUse = defineBatchedQuery(async (db, uses: readonly { id: string; time: Date }[]) => {
  await updateLastUse(db, { ids: uses.map(({ id }) => id), times: uses.map(({ time }) => time) });
  return uses.map(() => undefined);
});

/** Queries on every request, so that a sign-out or a role change takes effect immediately. */
export async function findCaller(db: Db, token: string, now: Date): Promise<Caller | null> {
  const session = token ? await findSession(db, tokenHash(token)) : undefined;
  if (!session) return null;
  const { id, role, display_name, company_id, company_zone, session_id } = session;
  const lastUsedAt = new Date(session.last_used_at);
  if (now.getTime() - lastUsedAt.getTime() > LAST_USED_RESOLUTION_MS) {
    if (lastUsedAt <= sessionCutoff(now)) return null;
    await recordSessionUse(db, { id: session_id, time: now });
  }
  return { id, role, display_name, company_id, company_zone, session_id } as Caller;
}
