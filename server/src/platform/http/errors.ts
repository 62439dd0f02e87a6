import { ApiError, invalid, tooLarge } from '@shoal/core/errors';
import { KB, LIMITS } from '@shoal/core/limits';
import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';

// SQLSTATE classes: a value that cannot be read, and a database that cannot serve just now.
const BAD_VALUE = /^22/;
const OUT_OF_SERVICE = /^(08|40|53|57)/;

export const unavailable = (): ApiError =>
  new ApiError(503, 'Shoal is unavailable just now. Try again in a moment.');

function expected(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof pg.DatabaseError && BAD_VALUE.test(error.code ?? '')) {
    return invalid('A value in this request cannot be read.');
  }
  // Express and its body parser mark a request that they cannot read with a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) return tooLarge(`A request can have at most ${LIMITS.jsonBytes / KB} KB.`);
  return status < 500
    ? new ApiError(400, 'This request cannot be read. Check its address and its JSON.')
    : undefined;
}

function isOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return OUT_OF_SERVICE.test(error.code ?? '');
  // node-postgres reports a lost connection as a system error, or as a plain one that says so.
  return (
    error instanceof AggregateError ||
    (error instanceof Error && ('syscall' in error || /connect/i.test(error.message)))
  );
}

/** What to tell the caller. A fault of ours is logged, and its details stay there. */
export function toRefusal(thrown: unknown, log: Logger): ApiError {
  // Drizzle's wrapper quotes the parameters, which are users' data.
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  const refusal = expected(error);
  if (refusal) return refusal;
  log.error({ stack: error instanceof Error ? error.stack : String(error) }, 'request failed');
  return isOutage(error) ? unavailable() : new ApiError(500, 'Something went wrong on our side. Try again.');
}

export const sendError: ErrorRequestHandler = (error, request, response, _next) => {
  const refusal = toRefusal(error, request.log);
  // Cutting a download short is the only way left to show that it is not whole.
  if (response.headersSent) return void response.destroy();
  response.removeHeader('Content-Disposition');
  response.status(refusal.status).type('json').json(refusal.body);
};
