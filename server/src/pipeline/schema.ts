import { STAGES } from '@shoal/core/rules/stages';
import {
  bigint,
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { jobs } from '../jobs/schema';
import { instantOfInsert, owner, primaryId, reference } from '../platform/db/columns';

export const stage = pgEnum('stage', STAGES);

export const pipelineEntries = pgTable(
  'pipeline_entries',
  {
    id: primaryId(),
    job_id: owner(() => jobs.id),
    talent_id: owner(() => users.id),
    stage: stage().notNull(),
    /** The talent has shown interest, or has had an offer. */
    known_to_talent: boolean().notNull().default(false),
    /** Fit is otherwise worked out at each read. */
    score_at_hire: smallint(),
    updated_at: instantOfInsert(),
  },
  (table) => [
    unique().on(table.talent_id, table.job_id),
    index().on(table.job_id, table.stage, table.updated_at, table.id),
  ],
);

export const pipelineMoves = pgTable(
  'pipeline_moves',
  {
    entry_id: owner(() => pipelineEntries.id),
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** Null for the move that made the entry. */
    from_stage: stage(),
    stage: stage().notNull(),
    moved_by: reference(() => users.id),
    moved_at: instantOfInsert(),
  },
  (table) => [primaryKey({ columns: [table.entry_id, table.seq] }), index().on(table.moved_by)],
);

/** What staff write about a candidate. Talent never see it. */
export const pipelineNotes = pgTable(
  'pipeline_notes',
  {
    id: primaryId(),
    entry_id: owner(() => pipelineEntries.id),
    author_id: reference(() => users.id),
    body: text().notNull(),
    created_at: instantOfInsert(),
  },
  (table) => [index().on(table.entry_id, table.created_at, table.id), index().on(table.author_id)],
);
