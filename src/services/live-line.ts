import type { ServerEvents } from '@shoal/core/contract/socket';

export interface LineEvents extends ServerEvents {
  /** The line is up, for the first time or again. */
  connect: () => void;
  disconnect: () => void;
}

/** One user's connection for chat and live notices. It reconnects by itself between `open` and `close`. */
export interface LiveLine {
  /** Called again while the line is down, it tries at once. */
  open(): void;
  close(): void;
  /** Returns the function that stops listening. */
  on<Event extends keyof LineEvents>(event: Event, listener: LineEvents[Event]): () => void;
}
