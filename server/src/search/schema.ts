import { sql } from 'drizzle-orm';
import {
  bigint,
  bit,
  customType,
  date,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

/** People are indexed in blocks of this many, by their `seq`. */
export const BLOCK_SIZE = 32_768;

/** Terms are looked up by range, so they sort by their bytes whatever the database's locale. */
const term = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

/** For one term and one block of people, a bit for each who has it. */
export const postings = pgTable(
  'search_postings',
  {
    term: term().notNull(),
    block: integer().notNull(),
    bits: bit({ dimensions: BLOCK_SIZE }).notNull(),
    people: integer().generatedAlwaysAs(sql`bit_count(bits)`),
  },
  (table) => [primaryKey({ columns: [table.term, table.block] }), index().on(table.block, table.term)],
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
