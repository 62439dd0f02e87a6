import { ApiError } from '@shoal/core/errors';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export function createUnreachableError(): ApiError {
  return new ApiError(0, 'Shoal cannot be reached. Check your connection.');
}

/** Converts any thrown value to an `ApiError` whose message a screen can display. */
export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : new ApiError(500, 'Something went wrong. Try again.');
}
