import { parse } from '@shoal/core/contract/parse';
import { type ClientEventName, clientEvents, type ErrorAcknowledgement } from '@shoal/core/contract/socket';
import { found, tooOften } from '@shoal/core/errors';
import { checkAccess } from '@shoal/core/rules/access';
import { findCaller } from '../../accounts/caller';
import type { Area } from '../area';
import { createUnavailableError, toApiError } from '../http/errors';
import type { Runtime } from '../parts';

type UntypedHandler = (context: object, input: object) => Promise<unknown>;
type AcknowledgeCallback = (response: unknown) => void;

const MAX_QUEUED_EVENTS = 500;

/**
 * Serves the contract's client events. One socket's events run sequentially, so they take effect in the order sent.
 * The returned function rejects further events with 503, and resolves after the accepted ones are acknowledged.
 */
export function serveClientEvents(runtime: Runtime, areas: Area[]): () => Promise<void> {
  const pendingEvents = new Set<Promise<void>>();
  let isDraining = false;
  const handlers = new Map(
    areas.flatMap((area) => Object.entries(area.events ?? {}) as [string, UntypedHandler][]),
  );

  async function handleEvent(token: string, name: ClientEventName, payload: unknown): Promise<unknown> {
    const handler = found(handlers.get(name), 'event');
    const { access, input, output } = clientEvents[name];
    const now = runtime.clock();
    // Authenticated for every event, because a socket can outlive its session or its user's role.
    const caller = await findCaller(runtime.db, token, now);
    checkAccess(access, caller);
    return output.parse(await handler({ ...runtime, caller, now }, parse(input, payload)));
  }

  function serializeError(error: unknown): ErrorAcknowledgement {
    const { body, status } = toApiError(error, runtime.log);
    return { error: { ...body.error, status } };
  }

  runtime.io.on('connection', (socket) => {
    let queueTail = Promise.resolve();
    let queuedEventCount = 0;
    socket.onAny((name: ClientEventName, ...args: unknown[]) => {
      const acknowledge = args.find((arg): arg is AcknowledgeCallback => typeof arg === 'function');
      if (isDraining) {
        acknowledge?.(serializeError(createUnavailableError()));
        return;
      }
      if (queuedEventCount >= MAX_QUEUED_EVENTS) {
        acknowledge?.(
          serializeError(tooOften(`A socket can have at most ${MAX_QUEUED_EVENTS} unacknowledged events.`)),
        );
        return;
      }
      queuedEventCount += 1;
      const pendingEvent = queueTail.then(async () => {
        const response = await handleEvent(socket.data.token, name, args[0]).catch(serializeError);
        queuedEventCount -= 1;
        pendingEvents.delete(pendingEvent);
        acknowledge?.(response);
      });
      pendingEvents.add(pendingEvent);
      queueTail = pendingEvent;
    });
  });

  return async () => {
    isDraining = true;
    await Promise.all(pendingEvents);
  };
}
