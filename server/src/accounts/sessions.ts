import type { accountRoutes } from '@shoal/core/contract/accounts';
import { and, eq, lte } from 'drizzle-orm';
import type { DailyStep, Handler, Result } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { only } from '../platform/db/sql';
import type { Runtime } from '../platform/parts';
import { type Io, sessionRoom, userRoom } from '../platform/realtime/io';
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

/** Deletes session `id` and disconnects its sockets. Returns false if `userId` does not own it. */
export async function closeSession({ db, io }: Runtime, userId: string, id: string): Promise<boolean> {
  const { rowCount } = await db
    .delete(sessions)
    .where(and(eq(sessions.id, id), eq(sessions.user_id, userId)));
  if (rowCount) io.in(sessionRoom(id)).disconnectSockets(true);
  return !!rowCount;
}

export const signOut: Handler<typeof accountRoutes.signOut> = async (context) => {
  await closeSession(context, context.caller.id, context.caller.session_id);
  return {};
};

/** Call after the deletion of the user's sessions has committed; otherwise a socket could reconnect. */
export function disconnectUser(io: Io, userId: string): void {
  io.in(userRoom(userId)).disconnectSockets(true);
}

export const clearExpiredSessions: DailyStep = async ({ db, clock }) => {
  await db.delete(sessions).where(lte(sessions.last_used_at, sessionCutoff(clock())));
};
