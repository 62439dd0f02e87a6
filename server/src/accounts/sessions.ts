import type { accountRoutes } from '@shoal/core/contract/accounts';
import { eq, lte } from 'drizzle-orm';
import type { DailyStep, Handler, Result } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { only } from '../platform/db/sql';
import { sessionRoom } from '../platform/realtime/io';
import { randomToken, tokenHash } from '../platform/secrets';
import { sessionCutoff } from './caller';
import { sessions, users } from './schema';

const LONGEST_USER_AGENT = 300;

/** Looks first, because an insert uses up a `seq` even when it conflicts. */
async function accountOf(db: Db, email: string): Promise<typeof users.$inferSelect> {
  const [known] = await db.select().from(users).where(eq(users.email, email));
  return known ?? only(await db.insert(users).values({ email }).returning());
}

/** For an address that has been proved. The first time, it makes the account. */
export async function openSession(
  db: Db,
  email: string,
  userAgent: string,
  now: Date,
): Promise<Result<typeof accountRoutes.verifyCode>> {
  const user = await accountOf(db, email);
  const token = randomToken();
  await db.insert(sessions).values({
    user_id: user.id,
    token_hash: tokenHash(token),
    user_agent: userAgent.slice(0, LONGEST_USER_AGENT),
    last_used_at: now,
  });
  return { access_token: token, user };
}

export const signOut: Handler<typeof accountRoutes.signOut> = async ({ db, io, caller }) => {
  await db.delete(sessions).where(eq(sessions.id, caller.session_id));
  io.in(sessionRoom(caller.session_id)).disconnectSockets(true);
  return {};
};

export const clearExpiredSessions: DailyStep = async ({ db, clock }) => {
  await db.delete(sessions).where(lte(sessions.last_used_at, sessionCutoff(clock())));
};
