import type { HasDefault, IsPrimaryKey, NotNull } from 'drizzle-orm';
import {
  type AnyPgColumn,
  customType,
  type PgTimestampBuilderInitial,
  type PgUUIDBuilderInitial,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

type Uuid = PgUUIDBuilderInitial<''>;
type Instant = PgTimestampBuilderInitial<''>;

export const primaryId = (): HasDefault<IsPrimaryKey<NotNull<Uuid>>> => uuid().primaryKey().defaultRandom();

export const instant = (): Instant => timestamp({ withTimezone: true });

export const instantOfInsert = (): NotNull<HasDefault<Instant>> => instant().defaultNow().notNull();

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const reference = (target: () => AnyPgColumn): NotNull<Uuid> => uuid().notNull().references(target);

/** A reference to the record that this one is deleted with. */
export const owner = (target: () => AnyPgColumn): NotNull<Uuid> =>
  uuid().notNull().references(target, { onDelete: 'cascade' });
