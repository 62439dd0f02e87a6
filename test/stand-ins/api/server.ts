import { parseInput } from '@shoal/core/contract/parse';
import { isDownload, type Route, routeName, takesJsonBody } from '@shoal/core/contract/route';
import { ApiError } from '@shoal/core/errors';
import { checkAccess } from '@shoal/core/rules/access';
import { today } from '@/lib/today';
import type { ApiClient, LocalFile } from '@/services/api-client';
import { createInMemoryChatServer } from '../chat-server';
import { ENDPOINTS } from './areas';
import { sendAssignmentNotices } from './assignments';
import type { ServerContext } from './endpoint';
import { validateMessage } from './messages';
import { createStore } from './store';

/** Omits the values that HTTP would not carry: undefined from a JSON body, and also null and '' from a query string. */
function serializeInput(route: Route, input: object): unknown {
  if (takesJsonBody(route)) return JSON.parse(JSON.stringify(input));
  return Object.fromEntries(
    Object.entries(input).filter(([, value]) => value !== undefined && value !== null && value !== ''),
  );
}

/** The API and the chat server over maps. Access checks, input validation and response schemas come from the contract. */
export function createInMemoryServer() {
  const store = createStore();
  const chat = createInMemoryChatServer({
    listThreads: () => store.threads.listRows(),
    validateMessage: (message) => validateMessage(store, message),
  });
  const createContext = (): ServerContext => ({ store, chat, now: new Date(), today: today() });

  function handleRequest(token: string | null, route: Route, input: object, file?: LocalFile): unknown {
    const endpoint = ENDPOINTS.find((candidate) => candidate.route === route);
    if (!endpoint) throw new Error(`The in-memory API does not implement ${routeName(route)}.`);
    const session = store.sessions.findRow(({ id }) => id === token);
    const caller = session && store.users.getRow(session.user_id);
    checkAccess(route.access, caller ?? null);
    const context = { ...createContext(), caller, sessionId: session?.id, file };
    const response = endpoint.handleRequest(parseInput(route, serializeInput(route, input)), context);
    return isDownload(route.output) ? response : route.output.parse(response);
  }

  function createClient(token: string | null): ApiClient {
    async function sendRequest<Response>(route: Route, input: object, file?: LocalFile): Promise<Response> {
      try {
        return handleRequest(token, route, input, file) as Response;
      } catch (error) {
        // The app treats any rejection as a failed request, so a defect of the stand-in is also logged.
        if (!(error instanceof ApiError)) console.error(error);
        throw error;
      }
    }
    return {
      call: (route, input, options) => sendRequest(route, input, options?.file),
      download: sendRequest,
    };
  }

  return {
    createClient,
    createConnection: (token: string) => chat.createConnection(store.sessions.getRow(token).user_id),
    getSignInCode: async (email: string) => store.signInCodesByEmail.get(email),
    runDailyJob: async () => sendAssignmentNotices(createContext()),
  };
}
