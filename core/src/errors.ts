import { MB } from './limits';

const CODES = {
  0: 'unreachable',
  400: 'unreadable',
  401: 'signed_out',
  403: 'forbidden',
  404: 'not_found',
  409: 'stale',
  413: 'too_large',
  422: 'invalid',
  429: 'too_often',
  500: 'internal',
  503: 'unavailable',
} as const;

export type FieldMessages = Record<string, string>;

export interface ErrorBody {
  error: { code: string; message: string; fields?: FieldMessages };
}

/**
 * A refusal, in words fit to show. The rules throw it, the server sends it and the client throws it again,
 * so a form treats a refusal by the device and one by the server alike. Status 0 means that no reply came.
 */
export class ApiError extends Error {
  readonly status: number;
  readonly fields?: FieldMessages;

  constructor(status: number, message: string, fields?: FieldMessages) {
    super(message);
    this.status = status;
    this.fields = fields;
  }

  get body(): ErrorBody {
    const code = CODES[this.status as keyof typeof CODES] ?? CODES[400];
    return { error: { code, message: this.message, fields: this.fields } };
  }

  /** Whether the same request may succeed later. */
  get isTemporary(): boolean {
    return this.status === 0 || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export const signedOut = (): ApiError => new ApiError(401, 'Sign in to continue.');
export const forbidden = (message: string): ApiError => new ApiError(403, message);
export const stale = (message: string): ApiError => new ApiError(409, message);
export const tooLarge = (message: string): ApiError => new ApiError(413, message);
export const tooOften = (message: string): ApiError => new ApiError(429, message);

export function createFileSizeError(maxBytes: number): ApiError {
  return tooLarge(`A file can have at most ${maxBytes / MB} MB.`);
}

/** Also the answer for a record of someone else, so that the two cannot be told apart. */
export const notFound = (what: string): ApiError => new ApiError(404, `That ${what} was not found.`);

/** A broken rule. With a field, the message shows beside it. */
export function invalid(message: string, field?: string): ApiError {
  return new ApiError(422, message, field === undefined ? undefined : { [field]: message });
}

export function found<T>(record: T | null | undefined, what: string): T {
  if (record === undefined || record === null) throw notFound(what);
  return record;
}
