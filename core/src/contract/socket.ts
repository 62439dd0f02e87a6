import { z } from 'zod';
import { ApiError, type ErrorBody } from '../errors';
import { LIMITS } from '../limits';
import { id, storedId, text } from './fields';
import { type Message, message, seq } from './messages';
import type { Notice } from './notices';
import type { JsonRoute } from './route';

/** An event that a client sends, declared as a route is. Its output is the acknowledgement. */
type ClientEvent = Pick<JsonRoute, 'summary' | 'access' | 'input' | 'output'>;

/** `user_id` has read the thread up to `seq`. */
const readMark = z.object({ thread_id: storedId, user_id: storedId, seq: z.int() });
type ReadMark = z.output<typeof readMark>;

export const clientEvents = {
  'message:send': {
    summary: 'Send a message; a repeated `client_id` returns the stored one',
    access: 'any-role',
    input: z.object({ thread_id: id, body: text(LIMITS.messageCharacters), client_id: text(100).nullish() }),
    output: z.object({ message }),
  },
  'message:read': {
    summary: 'Mark a thread read up to a message',
    access: 'any-role',
    input: z.object({ thread_id: id, seq }),
    output: readMark,
  },
} satisfies Record<string, ClientEvent>;

export type ClientEventName = keyof typeof clientEvents;
export type EventPayload<Name extends ClientEventName> = z.input<(typeof clientEvents)[Name]['input']>;
export type Acknowledgement<Name extends ClientEventName> = z.output<(typeof clientEvents)[Name]['output']>;

/** The acknowledgement of a rejected event. `status` is the equivalent HTTP status. */
export interface ErrorAcknowledgement {
  error: ErrorBody['error'] & { status: number };
}

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;

/** Returns `response`, or throws its `error` as an `ApiError`. */
export function unwrapAcknowledgement<Name extends ClientEventName>(
  response: unknown,
): Acknowledgement<Name> {
  const { error } = response as Partial<ErrorAcknowledgement>;
  if (error) throw new ApiError(error.status, error.message, error.fields);
  return response as Acknowledgement<Name>;
}

/** What the server sends over Socket.IO. */
export interface ServerEvents {
  'message:new': (message: Message) => void;
  'message:read': (mark: ReadMark) => void;
  'message:removed': (removal: Pick<Message, 'thread_id' | 'seq'>) => void;
  'notice:new': (notice: Notice) => void;
}
