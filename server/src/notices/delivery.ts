import { notice } from '@shoal/core/contract/notices';
import { and, eq } from 'drizzle-orm';
import { isAnyOf } from '../platform/db/sql';
import type { Runtime } from '../platform/parts';
import { userRoom } from '../platform/realtime/io';
import { enqueue, type Task } from '../platform/tasks/task';
import { queueMails } from './mail';
import { pushNotices } from './push';
import { notices } from './schema';

/** Each process alerts its own sockets, so a broadcast costs one message between processes however many it reaches. */
async function alertOwnSockets({ db, io }: Runtime, batch: string): Promise<void> {
  const connected = [...io.sockets.sockets.values()].map((socket) => socket.data.user_id);
  if (connected.length === 0) return;
  const rows = await db
    .select()
    .from(notices)
    .where(and(eq(notices.batch, batch), isAnyOf(notices.user_id, connected)));
  for (const row of rows) io.local.to(userRoom(row.user_id)).emit('notice:new', notice.parse(row));
}

export function listenForNotices(runtime: Runtime): void {
  runtime.io.on('notices:written', (batch) => {
    alertOwnSockets(runtime, batch).catch(() => runtime.log.warn({ batch }, 'could not send live alerts'));
  });
}

export const deliverNotices: Task<{ batch: string }> = {
  name: 'deliver_notices',
  priority: -10,
  async run(runtime, { batch }) {
    await queueMails(runtime.db, batch);
    if (runtime.push) await enqueue(runtime.db, pushNotices, { batch }, { key: batch });
    runtime.io.serverSideEmit('notices:written', batch);
    await alertOwnSockets(runtime, batch);
  },
};
