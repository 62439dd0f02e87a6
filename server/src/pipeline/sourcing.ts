import type { pipelineRoutes } from '@shoal/core/contract/pipeline';
import { notFound } from '@shoal/core/errors';
import { and, eq, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { findOwnJob } from '../jobs/queries';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { isAnyOf, only } from '../platform/db/sql';
import { profileVisibleTo } from '../profiles/access';
import { profiles } from '../profiles/schema';
import { type Move, recordMoves } from './history';
import { cardsWhere } from './queries';
import { pipelineEntries } from './schema';

/** Returns how many of the people were new to the pipeline. */
async function source(tx: Db, caller: Staff, jobId: string, talentIds: string[], now: Date): Promise<number> {
  await findOwnJob(tx, caller, jobId);
  // The lock holds off the deletion of an account, which would otherwise miss the new entry.
  const people = await tx
    .select({ id: profiles.user_id })
    .from(profiles)
    .where(and(isAnyOf(profiles.user_id, talentIds), profileVisibleTo(caller, profiles.user_id)))
    .for('key share');
  if (people.length < talentIds.length) throw notFound('person');

  // In one order, so that two overlapping requests cannot deadlock.
  const { rows } = await tx.execute<{ id: string }>(sql`
    insert into pipeline_entries (job_id, talent_id, stage, updated_at)
    select ${jobId}::uuid, talent_id, 'sourced', ${now}::timestamptz
    from unnest(${sql.param(talentIds)}::uuid[]) talent_id order by talent_id
    on conflict do nothing returning id`);
  const moves = rows.map(({ id }): Move => ({ entry_id: id, from_stage: null, stage: 'sourced' }));
  await recordMoves(tx, moves, caller.id, now);
  return rows.length;
}

export const addToPipeline: Handler<typeof pipelineRoutes.add> = ({ db, caller, now }, { id, talent_id }) =>
  db.transaction(async (tx) => {
    await source(tx, caller, id, [talent_id], now);
    const ofPerson = and(eq(pipelineEntries.job_id, id), eq(pipelineEntries.talent_id, talent_id));
    return only(await cardsWhere(tx, caller, ofPerson, now));
  });

export const addManyToPipeline: Handler<typeof pipelineRoutes.addMany> = (
  { db, caller, now },
  { id, talent_ids },
) => db.transaction(async (tx) => ({ added: await source(tx, caller, id, talent_ids, now) }));
