import type { alertRoutes } from '@shoal/core/contract/notices';
import { and, eq, sql } from 'drizzle-orm';
import { sessions } from '../accounts/schema';
import type { Handler } from '../platform/area';
import type { Task } from '../platform/tasks/task';
import { notices } from './schema';
import { isWantedBy } from './toggles';

/** Shows an alert on a person's devices, whether or not the app is open. */
export interface PushGateway {
  register(token: string): Promise<void>;
  send(userId: string, title: string, body: string): Promise<void>;
}

export const registerPush: Handler<typeof alertRoutes.registerPush> = async (
  { db, push, caller },
  { token },
) => {
  if (token) await push?.register(token);
  await db.update(sessions).set({ push_token: token }).where(eq(sessions.id, caller.session_id));
  return {};
};

export const pushNotices: Task<{ batch: string }> = {
  name: 'push_notices',
  async run({ db, push, log }, { batch }) {
    const allowsPush = sql`exists (
      select from sessions device where device.user_id = ${notices.user_id} and device.push_token is not null)`;
    const due = await db
      .select({ user_id: notices.user_id, title: notices.title, body: notices.body })
      .from(notices)
      .where(and(eq(notices.batch, batch), allowsPush, isWantedBy('alert')));
    for (const { user_id, title, body } of due) {
      // The inbox has the notice either way, and another try would alert the rest of the batch twice.
      await push?.send(user_id, title, body).catch(() => log.warn({ batch }, 'could not send a push'));
    }
  },
};
