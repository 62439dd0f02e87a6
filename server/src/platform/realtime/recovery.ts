import { and, gt } from 'drizzle-orm';
import { sessionCutoff } from '../../accounts/caller';
import { sessions } from '../../accounts/schema';
import { isAnyOf } from '../db/sql';
import type { Runtime } from '../parts';
import { runPeriodically } from '../periodic';
import type { AdapterEvents } from './adapter';

const CHECK_INTERVAL_MS = 5000;

/** Covers a session that expired, and a sign-out whose event did not reach this process. */
async function disconnectEndedSessions({ db, io, clock }: Runtime): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  if (sockets.length === 0) return;
  const sessionIds = sockets.map((socket) => socket.data.session_id);
  const activeSessions = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(isAnyOf(sessions.id, sessionIds), gt(sessions.last_used_at, sessionCutoff(clock()))));
  const activeIds = new Set(activeSessions.map(({ id }) => id));
  for (const socket of sockets) if (!activeIds.has(socket.data.session_id)) socket.disconnect(true);
}

/**
 * PostgreSQL does not replay a notification, so events between processes are lost during an outage. Afterwards this
 * closes the transport of every affected socket: its client reconnects, is authenticated again, and fetches what it
 * missed. Returns the function that stops the periodic check.
 */
export function startSocketRecovery(runtime: Runtime, adapterEvents: AdapterEvents): () => Promise<void> {
  const { io, log } = runtime;
  let hasLostEvents = false;

  function closeLocalTransports(): void {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  adapterEvents.on('listener:connected', closeLocalTransports);
  adapterEvents.on('query:failed', () => (hasLostEvents = true));
  // The adapter publishes a heartbeat every five seconds, so a query succeeds soon after an outage.
  adapterEvents.on('query:succeeded', () => {
    if (!hasLostEvents) return;
    hasLostEvents = false;
    io.serverSideEmit('events:lost');
    closeLocalTransports();
  });
  io.on('events:lost', closeLocalTransports);

  const checkSocketSessions = (): Promise<void> => disconnectEndedSessions(runtime);
  return runPeriodically(checkSocketSessions, CHECK_INTERVAL_MS, log);
}
