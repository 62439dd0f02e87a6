import type { applicationRoutes } from '@shoal/core/contract/applications';
import { STAGE_SHOWN } from '@shoal/core/rules/applications';
import { dateIn } from '@shoal/core/rules/dates';
import { assessFit } from '@shoal/core/rules/fit';
import { AS_TALENT_SEE_IT } from '@shoal/core/rules/stages';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { companies } from '../companies/schema';
import { listedJobColumns } from '../jobs/queries';
import { jobs } from '../jobs/schema';
import { findJobCandidate } from '../jobs/candidate';
import { pipelineEntries } from '../pipeline/schema';
import type { Context, Handler, Result } from '../platform/area';
import { keyset, toPage } from '../platform/db/keyset';

type Application = Result<typeof applicationRoutes.expressInterest> & { position: string };

// The entry's own date would give away a move to "shortlisted".
const lastKnownChange = sql<string>`coalesce((
  select max(moved_at) from pipeline_moves move where entry_id = ${pipelineEntries.id}
    and (moved_by = ${pipelineEntries.talent_id} or move.stage in ('offered', 'hired', 'rejected'))
), ${pipelineEntries.updated_at})`;

const latestFirst = keyset('desc', lastKnownChange, pipelineEntries.id);

export async function findApplications(
  { db, caller, now }: Pick<Context<typeof applicationRoutes.list>, 'db' | 'caller' | 'now'>,
  where: SQL | undefined,
  limit: number,
): Promise<Application[]> {
  const candidate = await findJobCandidate(db, caller);
  const rows = await db
    .select({
      ...getTableColumns(pipelineEntries),
      updated_at: lastKnownChange,
      job: { ...listedJobColumns, skills: jobs.skills },
      company_name: companies.name,
      time_zone: companies.time_zone,
      position: latestFirst.position,
    })
    .from(pipelineEntries)
    .innerJoin(jobs, eq(jobs.id, pipelineEntries.job_id))
    .innerJoin(companies, eq(companies.id, jobs.company_id))
    .where(and(eq(pipelineEntries.talent_id, caller.id), pipelineEntries.known_to_talent, where))
    .orderBy(...latestFirst.order)
    .limit(limit);
  return rows.map((row) => {
    const status = AS_TALENT_SEE_IT[row.stage];
    const fit_score = row.score_at_hire ?? assessFit(row.job, candidate, dateIn(row.time_zone, now)).score;
    return { ...row, status, stage: STAGE_SHOWN[status], fit_score };
  });
}

const isOpenOffer = and(eq(pipelineEntries.stage, 'offered'), eq(jobs.status, 'open'));

export const listApplications: Handler<typeof applicationRoutes.list> = async (
  context,
  { offers, cursor, limit },
) => {
  const where = and(offers ? isOpenOffer : undefined, latestFirst.after(cursor));
  return toPage(await findApplications(context, where, limit + 1), limit);
};
