import type { Job } from '@shoal/core/contract/jobs';
import type { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { dateIn } from '@shoal/core/rules/dates';
import { type Stage, STAGES } from '@shoal/core/rules/stages';
import { and, count, eq, type SQL } from 'drizzle-orm';
import { isNamed, toNameQuery } from '../accounts/queries';
import { users } from '../accounts/schema';
import { findOwnJob } from '../jobs/queries';
import type { Handler } from '../platform/area';
import { keyset, type Paging, toPage } from '../platform/db/keyset';
import type { Bindable, Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery, select } from '../platform/db/prepared';
import { selectFitColumns } from '../profiles/queries';
import { profiles } from '../profiles/schema';
import { workedWithUs } from '../profiles/work-record';
import { addFit, cardColumns, findCard } from './queries';
import { pipelineEntries } from './schema';

const { job_id, talent_id, stage, updated_at } = pipelineEntries;

// Both follow the one index, so the whole pipeline comes a stage at a time.
const inColumn = keyset('desc', updated_at, pipelineEntries.id);
const acrossColumns = keyset('desc', stage, updated_at, pipelineEntries.id);

function buildBoardFilter(jobId: Bindable, nameQuery: Bindable | undefined): SQL | undefined {
  return and(eq(job_id, jobId), isNamed(talent_id, nameQuery));
}

interface CardQuery extends Paging {
  job: Pick<Job, 'id' | 'company_id' | 'skills'>;
  stage?: Stage;
  nameQuery?: string;
}

const queryCards = definePreparedQuery((input: Placeholders<CardQuery>) => {
  const { job, nameQuery, cursor, limit } = input;
  const { position, order, after } = input.stage ? inColumn : acrossColumns;
  return select({
    ...cardColumns,
    ...selectFitColumns(job.skills),
    worked_with_us: workedWithUs(job.company_id, users.id),
    position,
  })
    .from(pipelineEntries)
    .innerJoin(users, eq(users.id, talent_id))
    .leftJoin(profiles, eq(profiles.user_id, talent_id))
    .where(and(buildBoardFilter(job.id, nameQuery), input.stage && eq(stage, input.stage), after(cursor)))
    .orderBy(...order)
    .limit(limit + 1);
});

export const listCards: Handler<typeof pipelineRoutes.list> = async (
  { db, caller, now },
  { id, q, ...input },
) => {
  const job = await findOwnJob(db, caller, id);
  const { company_id, skills } = job;
  const rows = await queryCards(db, { job: { id, company_id, skills }, nameQuery: toNameQuery(q), ...input });
  const today = dateIn(caller.company_zone, now);
  const cards = rows.map((row) => addFit(row, job, today));
  return toPage(cards, input.limit);
};

export const countCards: Handler<typeof pipelineRoutes.counts> = async ({ db, caller }, input) => {
  await findOwnJob(db, caller, input.id);
  const rows = await db
    .select({ stage, cards: count() })
    .from(pipelineEntries)
    .where(buildBoardFilter(input.id, toNameQuery(input.q)))
    .groupBy(stage);
  const counts = STAGES.map((name) => [name, rows.find((row) => row.stage === name)?.cards ?? 0]);
  return Object.fromEntries(counts) as Record<Stage, number>;
};

export const readCard: Handler<typeof pipelineRoutes.get> = ({ db, caller, now }, { id }) =>
  findCard(db, caller, id, now);
