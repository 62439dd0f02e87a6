import { z } from 'zod';
import { ApiError } from '../errors';
import { LIMITS } from '../limits';
import { isTimeZone } from '../rules/dates';

/** An id that a caller sends. */
export const id = z.guid().toLowerCase();
/** An id in a reply. It comes from a `uuid` column, so its format is not checked again. */
export const storedId = z.string().meta({ format: 'uuid' });
export const byId = z.object({ id });
export const nothing = z.object({});

/** Distinct ids, for acting on many records at once. */
export function ids(most: number = LIMITS.batch): z.ZodArray<typeof id> {
  return z
    .array(id)
    .max(most)
    .overwrite((list) => [...new Set(list)]);
}

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const STORABLE = /^[^\0\uD800-\uDFFF]*$/u;

/** Trimmed text that may be empty. */
export function optionalText(most: number): z.ZodString {
  return z.string().trim().max(most).regex(STORABLE, 'Remove the invisible characters from this text.');
}

export function text(most: number): z.ZodString {
  return optionalText(most).min(1);
}

export const personName = text(100);
export const city = text(100);

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email('Enter an e-mail address, like ana@example.com.'));

const DATE_MESSAGE = 'Enter a date between 1900 and 2199.';
const isInLivingMemory = (value: string): boolean => value >= '1900' && value < '2200';

export const date = z.iso.date('Enter a date.').refine(isInLivingMemory, DATE_MESSAGE);

/** An instant that a caller sends. */
export const sentInstant = z.iso
  .datetime({ offset: true, error: 'Enter a date and a time.' })
  .refine(isInLivingMemory, DATE_MESSAGE);

const POSTGRES_UTC_TIMESTAMP = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\d*\+00$/;

/** Null for an invalid date. */
function toIsoInstant(value: Date | string): string | null {
  // Four times as fast as a round trip through `Date`, for the form in which a list's rows have their instants.
  const match = typeof value === 'string' && POSTGRES_UTC_TIMESTAMP.exec(value);
  return match ? `${match[1]}T${match[2]}.${match[3]?.padEnd(3, '0')}Z` : new Date(value).toJSON();
}

/** An instant in a reply: whatever the database driver gave becomes ISO 8601. */
export const instant = z.preprocess(toIsoInstant, z.string().meta({ format: 'date-time' }));

export const timeZone = z.string().refine(isTimeZone, 'Choose a time zone, like Europe/Lisbon.');

/** Hours or money in a reply. */
export const decimal = z.string();

/** Hours or money as a person types them or a program sends them. */
export const typedNumber = z.union([z.string().max(30), z.number()]);

export function wholeNumber(least: number, most: number): z.ZodType<number, number | string> {
  const digits = z.string().trim().regex(/^\d+$/, 'Enter a whole number.').transform(Number);
  return z
    .union([z.number(), digits])
    .pipe(
      z
        .int('Enter a whole number.')
        .min(least, `Enter ${least} or more.`)
        .max(most, `Enter ${most} or less.`),
    );
}

/** A yes or no that may arrive in a query. */
export const flag = z.union([z.boolean(), z.stringbool()]);

/** Spread into the input of a list. */
export const paging = {
  cursor: z.string().max(2000).nullish(),
  limit: wholeNumber(1, LIMITS.largestPage).default(LIMITS.defaultPage),
};

export const unreadCount = z.object({ count: z.int().describe(`Stops at ${LIMITS.unreadCounted}`) });

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function page<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

/** Makes a transform of a rule, so that the rule's refusal shows beside its field. */
export function byRule<In, Out>(rule: (value: In) => Out): (value: In, context: z.RefinementCtx) => Out {
  return (value, context) => {
    try {
      return rule(value);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      context.addIssue({ code: 'custom', message: error.message, path: Object.keys(error.fields ?? {}) });
      return z.NEVER;
    }
  };
}
