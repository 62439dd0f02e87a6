import type { z } from 'zod';
import { ApiError, type FieldMessages, notFound } from '../errors';
import { type Parsed, pathParameters, type Route } from './route';

/** Words for the issues that a schema gives no message of its own. */
export function plainMessage(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'string') return 'Fill this in.';
      return issue.origin === 'array'
        ? `Choose at least ${issue.minimum}.`
        : `Enter ${issue.minimum} or more.`;
    case 'too_big':
      if (issue.origin === 'string') return `Use at most ${issue.maximum} characters.`;
      return issue.origin === 'array' ? `The limit is ${issue.maximum}.` : `Enter ${issue.maximum} or less.`;
    case 'invalid_value':
      return 'Choose one of the options.';
    default:
      return (issue.input ?? '') === '' ? 'Fill this in.' : 'This is not a valid value.';
  }
}

function refusal(issues: z.core.$ZodIssue[]): ApiError {
  const fields: FieldMessages = {};
  for (const { path, message } of issues) {
    // "skills.2.level" is for a form that shows each row; "skills" is for one that does not.
    for (const name of [path.join('.'), String(path[0] ?? '')]) fields[name] ??= message;
  }
  return new ApiError(422, [...new Set(Object.values(fields))].slice(0, 3).join(' '), fields);
}

/** A request can break one rule thousands of times, and the reply should stay small. */
const MOST_ISSUES = 50;

export function parse<S extends z.ZodType>(schema: S, value: unknown): z.output<S> {
  const result = schema.safeParse(value, { error: plainMessage });
  if (!result.success) throw refusal(result.error.issues.slice(0, MOST_ISSUES));
  return result.data;
}

/** A malformed id in the path names no record, so it answers 404 like any other id that names none. */
export function parseInput<R extends Route>(route: R, value: unknown): Parsed<R> {
  try {
    return parse<R['input']>(route.input, value);
  } catch (error) {
    const inPath = error instanceof ApiError && pathParameters(route).some((name) => error.fields?.[name]);
    throw inPath ? notFound('record') : error;
  }
}
