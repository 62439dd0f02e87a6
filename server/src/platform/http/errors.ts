import { ApiError, invalid, stale, tooLarge } from '@shoal/core/errors';
import { KB, LIMITS } from '@shoal/core/limits';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDataException, isForeignKeyViolation, isOutage, unwrapError } from '../failures';
import { REQUEST_ID_HEADER } from './request-log';

export const createUnavailableError = (): ApiError =>
  new ApiError(503, 'Shoal is unavailable just now. Try again in a moment.');

function toClientError(error: Error): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (isDataException(error)) {
    return invalid('A value in this request cannot be read.');
  }
  if (isForeignKeyViolation(error)) return stale('Something that this refers to has just been deleted.');
  // Express and its body parser mark a request that they cannot read with a status.
  const status = 'status' in error ? Number(error.status) : 500;
  if (status === 413) return tooLarge(`A request can have at most ${LIMITS.jsonBytes / KB} KB.`);
  return status < 500
    ? new ApiError(400, 'This request cannot be read. Check its address and its JSON.')
    : undefined;
}

/** Returns the error to send to the caller. An unexpected error is logged, and its details are not sent. */
export function toApiError(thrown: unknown, log: Logger): ApiError {
  const error = unwrapError(thrown);
  const clientError = toClientError(error);
  if (clientError) return clientError;
  log.error({ stack: error.stack }, 'request failed');
  return isOutage(error)
    ? createUnavailableError()
    : new ApiError(500, 'Something went wrong on our side. Try again.');
}

export function createErrorHandler(log: Logger): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const { status, body } = toApiError(error, log.child({ reqId: response.get(REQUEST_ID_HEADER) }));
    // After the headers are sent, only an aborted connection can signal an incomplete download.
    if (response.headersSent) return void response.destroy();
    response.removeHeader('Content-Disposition');
    response.status(status).type('json').json(body);
  };
}
