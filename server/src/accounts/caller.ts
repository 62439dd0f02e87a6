import type { Access } from '@shoal/core/rules/access';
import dayjs from 'dayjs';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../platform/db/connect';
import { tokenHash } from '../platform/secrets';
import { sessions } from './schema';

const SESSION_DAYS = 30;

interface Person {
  id: string;
  session_id: string;
  display_name: string;
}

export type Newcomer = Person & { role: null };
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

/** Read at every request and never cached, so that a sign-out or a change of role holds at once. */
export async function findCaller(db: Db, token: string, now: Date): Promise<Caller | null> {
  if (!token) return null;
  const { rows } = await db.execute(sql`
    select users.id, users.role, users.display_name, users.company_id, companies.time_zone as company_zone,
      sessions.id as session_id, sessions.last_used_at < ${now}::timestamptz - interval '1 minute' as idle
    from sessions
    join users on users.id = sessions.user_id
    left join companies on companies.id = users.company_id
    where sessions.token_hash = ${tokenHash(token)} and sessions.last_used_at > ${sessionCutoff(now)}`);
  const caller = rows[0] as (Caller & { idle: boolean }) | undefined;
  // At most once a minute, so that reading does not turn into writing.
  if (caller?.idle)
    await db.update(sessions).set({ last_used_at: now }).where(eq(sessions.id, caller.session_id));
  return caller ?? null;
}
