import type {
  Acknowledgement,
  ClientEventName,
  EventPayload,
  ServerEvents,
} from '@shoal/core/contract/socket';

export interface ConnectionEvents extends ServerEvents {
  /** Emitted on the first connection and on every reconnection. */
  connect: () => void;
  disconnect: () => void;
}

/** One user's connection for chat and live notices. It reconnects automatically between `open` and `close`. */
export interface RealtimeConnection {
  /** When called while disconnected, skips the reconnection backoff. */
  open(): void;
  close(): void;
  /** Rejects with the server's `ApiError`, or with status 0 when disconnected or the acknowledgement times out. */
  send<Name extends ClientEventName>(
    event: Name,
    payload: EventPayload<Name>,
  ): Promise<Acknowledgement<Name>>;
  /** Returns the function that removes `listener`. */
  on<Event extends keyof ConnectionEvents>(event: Event, listener: ConnectionEvents[Event]): () => void;
}
