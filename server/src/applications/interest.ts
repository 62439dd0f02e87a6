import type { applicationRoutes } from '@shoal/core/contract/applications';
import type { JobDetail } from '@shoal/core/contract/jobs';
import { invalid } from '@shoal/core/errors';
import { stageAfterWithdrawing } from '@shoal/core/rules/applications';
import { type Stage, stageAfterInterest } from '@shoal/core/rules/stages';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Talent } from '../accounts/caller';
import { findJobForTalent } from '../jobs/reading';
import { type NoticeText, notify } from '../notices/notify';
import { isWithdrawn, recordMoves } from '../pipeline/history';
import { pipelineEntries } from '../pipeline/schema';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { only } from '../platform/db/sql';
import { findApplications } from './reading';

interface OwnEntry {
  id: string;
  talent_id: string;
  stage: Stage;
  known_to_talent: boolean;
  /** It stands at "rejected" because its talent put it there. */
  withdrawn: boolean;
}

function ownEntry(caller: Talent, jobId: string): SQL | undefined {
  return and(eq(pipelineEntries.talent_id, caller.id), eq(pipelineEntries.job_id, jobId));
}

function lockEntry(tx: Db, caller: Talent, jobId: string): Promise<OwnEntry[]> {
  const { id, talent_id, stage, known_to_talent } = pipelineEntries;
  return tx
    .select({ id, talent_id, stage, known_to_talent, withdrawn: isWithdrawn })
    .from(pipelineEntries)
    .where(ownEntry(caller, jobId))
    .for('no key update');
}

async function move(
  tx: Db,
  entry: OwnEntry,
  to: Pick<OwnEntry, 'stage' | 'known_to_talent'>,
  now: Date,
): Promise<void> {
  const stays = to.stage === entry.stage;
  await tx
    .update(pipelineEntries)
    .set({ ...to, updated_at: stays ? undefined : now })
    .where(eq(pipelineEntries.id, entry.id));
  // Recorded as the talent's own, a rejection by staff would read as a withdrawal, and could be taken back.
  if (stays && to.stage === 'rejected') return;
  await recordMoves(
    tx,
    [{ entry_id: entry.id, from_stage: entry.stage, stage: to.stage }],
    entry.talent_id,
    now,
  );
}

/** Gives the entry's id, unless the talent stood in the pipeline knowingly already. */
async function enterPipeline(tx: Db, caller: Talent, job_id: string, now: Date): Promise<string | null> {
  const [created] = await tx
    .insert(pipelineEntries)
    .values({ job_id, talent_id: caller.id, stage: 'interested', known_to_talent: true, updated_at: now })
    .onConflictDoNothing()
    .returning();
  if (created) {
    await recordMoves(tx, [{ entry_id: created.id, from_stage: null, stage: created.stage }], caller.id, now);
    return created.id;
  }
  const entry = only(await lockEntry(tx, caller, job_id));
  const stage = entry.withdrawn ? 'interested' : stageAfterInterest(entry.stage);
  if (entry.known_to_talent && stage === entry.stage) return null;
  await move(tx, entry, { stage, known_to_talent: true }, now);
  return entry.id;
}

async function tellContact(
  tx: Db,
  job: Pick<JobDetail, 'id' | 'contact'>,
  entry: Pick<OwnEntry, 'id' | 'talent_id'>,
  text: Pick<NoticeText, 'title' | 'body' | 'once'>,
): Promise<void> {
  if (!job.contact) return;
  const link = `/board/${job.id}?card=${entry.id}`;
  await notify(tx, [
    { ...text, link, topic: 'jobs', user_id: job.contact.id, about_user_id: entry.talent_id },
  ]);
}

export const expressInterest: Handler<typeof applicationRoutes.expressInterest> = (
  { db, caller, now },
  { id },
) =>
  db.transaction(async (tx) => {
    const job = await findJobForTalent(tx, caller, id, now);
    if (job.status !== 'open') throw invalid('This job is no longer open.');
    const entryId = await enterPipeline(tx, caller, id, now);
    if (entryId) {
      await tellContact(
        tx,
        job,
        { id: entryId, talent_id: caller.id },
        {
          title: `New applicant for ${job.title}`,
          body: `${caller.display_name} is interested, with a fit of ${job.fit.score}.`,
          once: `interest:${entryId}`,
        },
      );
    }
    return only(await findApplications({ db: tx, caller, now }, ownEntry(caller, id), 1));
  });

export const withdraw: Handler<typeof applicationRoutes.withdraw> = ({ db, caller, now }, { id }) =>
  db.transaction(async (tx) => {
    const job = await findJobForTalent(tx, caller, id, now);
    const [entry] = await lockEntry(tx, caller, id);
    if (!entry?.known_to_talent) return {};
    await move(tx, entry, { stage: stageAfterWithdrawing(entry.stage), known_to_talent: false }, now);
    if (entry.stage === 'shortlisted' || entry.stage === 'offered') {
      await tellContact(tx, job, entry, {
        title: `A candidate withdrew from ${job.title}`,
        body: `${caller.display_name} is no longer interested.`,
      });
    }
    return {};
  });
