import type { Access } from '@shoal/core/rules/access';
import dayjs from 'dayjs';
import { eq, sql } from 'drizzle-orm';
import { companies } from '../companies/schema';
import type { Db } from '../platform/db/connect';
import { definePreparedQuery } from '../platform/db/prepared';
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

const getCallerQuery = definePreparedQuery((db) =>
  db
    .select({
      id: users.id,
      role: users.role,
      display_name: users.display_name,
      company_id: users.company_id,
      company_zone: companies.time_zone,
      session_id: sessions.id,
      last_used_at: sessions.last_used_at,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.user_id))
    .leftJoin(companies, eq(companies.id, users.company_id))
    .where(eq(sessions.token_hash, sql.placeholder('tokenHash')))
    .prepare('find_caller'),
);

/** Does not wait for the disk: if a crash loses this update, the next request repeats it. */
async function recordSessionUse(db: Db, sessionId: string, now: Date): Promise<void> {
  await db.execute(sql`
    update sessions set last_used_at = ${now} where id = ${sessionId}
    returning set_config('synchronous_commit', 'off', true)`);
}

/** Queries on every request, so that a sign-out or a role change takes effect immediately. */
export async function findCaller(db: Db, token: string, now: Date): Promise<Caller | null> {
  if (!token) return null;
  const [row] = await getCallerQuery(db).execute({ tokenHash: tokenHash(token) });
  if (!row) return null;
  const { last_used_at, ...caller } = row;
  if (now.getTime() - last_used_at.getTime() > LAST_USED_RESOLUTION_MS) {
    if (last_used_at <= sessionCutoff(now)) return null;
    await recordSessionUse(db, caller.session_id, now);
  }
  return caller as Caller;
}
