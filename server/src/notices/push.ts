import type { alertRoutes } from '@shoal/core/contract/notices';
import { and, eq, sql } from 'drizzle-orm';
import { sessions } from '../accounts/schema';
import type { Handler } from '../platform/area';
import { everyPage, keyset, toPage } from '../platform/db/keyset';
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

const bySeq = keyset('asc', notices.seq);

const HAS_PUSH_TOKEN = sql`exists (
  select from sessions device where device.user_id = ${notices.user_id} and device.push_token is not null)`;

export const pushNotices: Task<{ batch: string }> = {
  name: 'push_notices',
  async run({ db, push, log }, { batch }) {
    const pages = everyPage(async ({ cursor, limit }) => {
      const rows = await db
        .select({
          user_id: notices.user_id,
          title: notices.title,
          body: notices.body,
          position: bySeq.position,
        })
        .from(notices)
        .where(and(eq(notices.batch, batch), bySeq.after(cursor), HAS_PUSH_TOKEN, isWantedBy('alert')))
        .orderBy(...bySeq.order)
        .limit(limit + 1);
      return toPage(rows, limit);
    });
    for await (const page of pages) {
      for (const { user_id, title, body } of page) {
        // A failure is not retried: the notice is in the inbox, and a retry would resend the rest of the batch.
        await push?.send(user_id, title, body).catch(() => log.warn({ batch }, 'could not send a push'));
      }
    }
  },
};
