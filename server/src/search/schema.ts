import {
  bigint,
  bit,
  customType,
  date,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea } from '../platform/db/columns';

/** People are indexed in blocks of this many, by their `seq`. */
export const BLOCK_SIZE = 32_768;

/** Terms are looked up by range, so they sort by their bytes whatever the database's locale. */
const term = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

/** A posting that grows beyond this many people becomes a bitmap, and stays one. */
export const MAX_POSTING_OFFSETS = 500;

/** The people of one block who have one term, as either `bitmap` or `offsets`. An offset is `seq % BLOCK_SIZE`. */
export const postings = pgTable(
  'search_postings',
  {
    term: term().notNull(),
    block: integer().notNull(),
    bitmap: bit({ dimensions: BLOCK_SIZE }),
    /** Big-endian 16-bit integers, in no order. */
    offsets: bytea(),
  },
  (table) => [primaryKey({ columns: [table.term, table.block] })],
);

/** `version` changes whenever a posting of `block` does, which invalidates what a process has cached of that block. */
export const indexBlocks = pgTable('search_blocks', {
  block: integer().primaryKey(),
  version: uuid().notNull().defaultRandom(),
});
export type IndexBlock = typeof indexBlocks.$inferSelect;

/** On `date`, the number of the company's available members with `name_key` at level n or higher changes by `deltas[n]`. */
export const supplyChanges = pgTable(
  'search_supply',
  {
    company_id: uuid().notNull(),
    date: date().notNull(),
    name_key: term().notNull(),
    deltas: integer().array().notNull(),
  },
  (table) => [primaryKey({ columns: [table.company_id, table.date, table.name_key] })],
);

/** What `postings` and `supplyChanges` hold for each person, so that a change writes only the difference. */
export const indexedPeople = pgTable('search_people', {
  user_id: uuid().primaryKey(),
  seq: integer().notNull(),
  terms: text().array().notNull(),
  company_ids: uuid().array(),
  supply: json(),
});

/** People who have changed since they were indexed. Filled by triggers and by `addToBacklog`. */
export const backlog = pgTable('search_backlog', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  user_id: uuid().notNull(),
});
