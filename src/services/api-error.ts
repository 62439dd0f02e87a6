import { ApiError, type ErrorBody } from '@shoal/core/errors';
import { isAxiosError } from 'axios';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

export function unreachable(): ApiError {
  return new ApiError(0, 'Shoal cannot be reached. Check your connection.');
}

/** Whatever went wrong, as a status and words that a screen can show. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError<Partial<ErrorBody> | undefined>(error)) {
    return new ApiError(500, 'Something went wrong. Try again.');
  }
  if (!error.response?.status) return unreachable();

  // A proxy in front of the server answers in its own format.
  const refusal = error.response.data?.error;
  const message = refusal?.message ?? 'Shoal could not answer. Try again in a moment.';
  return new ApiError(error.response.status, message, refusal?.fields);
}
