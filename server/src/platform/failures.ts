import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const DATA_EXCEPTION_SQLSTATE = /^22/;
const FOREIGN_KEY_VIOLATION_SQLSTATE = '23503';
/** Connection failure, read-only standby, rollback, insufficient resources, and shutdown or statement timeout. */
const OUTAGE_SQLSTATE = /^(08|25006|40|53|57)/;

/** Returns `thrown` as an `Error`, without Drizzle's wrapper, whose message lists the query parameters. */
export function unwrapError(thrown: unknown): Error {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  return error instanceof Error ? error : new Error(String(error));
}

export function isDataException(error: Error): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && DATA_EXCEPTION_SQLSTATE.test(error.code ?? '');
}

/** Handlers verify their references first, so a violation means that a concurrent request deleted the record. */
export function isForeignKeyViolation(error: Error): boolean {
  return error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION_SQLSTATE;
}

/** Returns an error that is safe to log or store. A data exception's message quotes the rejected value. */
export function redactError(thrown: unknown): Error {
  const error = unwrapError(thrown);
  return isDataException(error)
    ? new Error(`PostgreSQL rejected a value with SQLSTATE ${error.code}.`)
    : error;
}

/** Whether `error` means that the database or the file store is temporarily unavailable. */
export function isOutage(error: Error): boolean {
  if (error instanceof pg.DatabaseError) return OUTAGE_SQLSTATE.test(error.code ?? '');
  // node-postgres reports a lost connection as a system error, or as a plain `Error` without a code.
  return error instanceof AggregateError || 'syscall' in error || /connect/i.test(error.message);
}
