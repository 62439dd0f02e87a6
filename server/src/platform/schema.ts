import { bigint, bigserial, integer, pgTable, primaryKey, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { bytea, instantOfInsert } from './db/columns';

// Tables whose shape a library sets.

export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  created_at: instantOfInsert(),
  payload: bytea(),
});

/** Written by triggers through `set_data_version`, and read through `selectDataVersion`. */
export const dataVersions = pgTable(
  'data_versions',
  { company_id: uuid().notNull(), table_name: text().notNull(), version: text().notNull() },
  (table) => [primaryKey({ columns: [table.company_id, table.table_name] })],
);
