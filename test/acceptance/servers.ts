import { createHttpClient } from '@/services/http-client';
import { createSocketConnection } from '@/services/socket-connection';
import { createInMemoryServer } from '../stand-ins/api/server';
import { startShoal } from '../support/server';

/** Returns both implementations behind one interface. The real server is reached through the app's own clients. */
export async function startServers() {
  const shoal = await startShoal();
  const realServer = {
    createClient: (token) => createHttpClient(shoal.url, token),
    createConnection: (token) => createSocketConnection(shoal.url, token),
    getSignInCode: shoal.mailbox.takeCode,
    runDailyJob: shoal.runDailyJob,
    waitForTasks: shoal.settle,
  };
  // The in-memory API applies each side effect within its request.
  const inMemoryServer = { ...createInMemoryServer(), waitForTasks: async () => undefined };
  return [
    { name: 'in-memory API', server: inMemoryServer },
    { name: 'real server', server: realServer },
  ];
}
