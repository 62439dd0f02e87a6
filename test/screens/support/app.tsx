import { accountRoutes } from '@shoal/core/contract/accounts';
import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { PartsProvider } from '@/lib/parts';
import { createUnreachableError } from '@/services/api-error';
import { clearCodeRequest, useCodeRequest } from '@/stores/code-request';
import { startSession, useSession } from '@/stores/session';
import { device } from './device';
import { flushUpdates } from './interactions';

function withDeviceNetwork(sendRequest) {
  return async (...request) => {
    if (!device.isOnline) throw createUnreachableError();
    await new Promise((resolve) => setTimeout(resolve, device.latencyMs));
    return sendRequest(...request);
  };
}

/** Renders the routes of app/ at `initialUrl` against `server`, signed in as `user` unless it is null. */
export async function renderApp(server, user, initialUrl = '/') {
  if (user) startSession({ access_token: user.token, user: await user.call(accountRoutes.me, {}) });
  const parts = {
    api(token) {
      const { call, download } = server.createClient(token);
      return { call: withDeviceNetwork(call), download: withDeviceNetwork(download) };
    },
    createConnection: server.createConnection,
  };
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <PartsProvider parts={parts}>{children}</PartsProvider>,
  });
  await flushUpdates();
}

/** Renders the app again with only the state that it has persisted. */
export async function restartApp(server) {
  screen.unmount();
  const persistedSecrets = new Map(device.secureStore);
  useSession.setState({ session: null, restored: false });
  clearCodeRequest();
  device.secureStore = persistedSecrets;
  await useSession.persist.rehydrate();
  await useCodeRequest.persist.rehydrate();
  await renderApp(server, null);
}
