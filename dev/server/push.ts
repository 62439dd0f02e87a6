import { sessions } from '@shoal/server/accounts/schema';
import type { PushGateway } from '@shoal/server/notices/push';
import type { Db } from '@shoal/server/platform/db/connect';
import type { Runtime } from '@shoal/server/platform/parts';
import { eq } from 'drizzle-orm';
import type { Namespace } from 'socket.io';
import { PUSH_NAMESPACE, type PushEvents } from '../push';

/** Delivers each push to the devices that are running the development app. */
export function createLocalPushGateway(): PushGateway & { attachServer(runtime: Runtime): void } {
  const registeredTokens = new Set<string>();
  let server: { db: Db; devices: Namespace<PushEvents> } | undefined;
  return {
    attachServer({ db, io }) {
      server = { db, devices: io.of(PUSH_NAMESPACE) as Namespace };
      server.devices.on('connection', (device) => void device.join(String(device.handshake.auth.token)));
    },
    register(token) {
      registeredTokens.add(token);
      return Promise.resolve();
    },
    async send(userId, title, body) {
      if (!server) return;
      for (const { push_token } of await server.db
        .select()
        .from(sessions)
        .where(eq(sessions.user_id, userId))) {
        if (push_token && registeredTokens.has(push_token))
          server.devices.to(push_token).emit('push', { title, body });
      }
    },
  };
}
