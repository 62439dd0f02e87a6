import { STAGES } from '@shoal/core/rules/stages';
import { boolean, index, pgEnum, pgTable, smallint, unique } from 'drizzle-orm/pg-core';
import { users } from '../accounts/schema';
import { jobs } from '../jobs/schema';
import { instantOfInsert, owner, primaryId } from '../platform/db/columns';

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
