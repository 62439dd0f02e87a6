import type { Assignment } from '@shoal/core/contract/assignments';
import type { pipelineRoutes } from '@shoal/core/contract/pipeline';
import type { Parsed } from '@shoal/core/contract/route';
import { invalid, stale } from '@shoal/core/errors';
import { afterHiring, afterUndoingHire } from '@shoal/core/rules/stages';
import { eq } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { users } from '../accounts/schema';
import { entrySpans } from '../assignments/entry-spans';
import { buildApproverNotices, buildHireNotice } from '../assignments/notices';
import { findAssignments, lockAssignment } from '../assignments/queries';
import { assignments } from '../assignments/schema';
import { holdApprover } from '../companies/staff';
import { findOwnJob } from '../jobs/queries';
import { jobs } from '../jobs/schema';
import { notify } from '../notices/notify';
import type { Handler } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { isAnyOf, only } from '../platform/db/sql';
import { stageBeforeHire } from './history';
import { restage } from './moving';
import { undoneHireNotices } from './notices';
import { type Card, findCard, findCards } from './queries';
import { pipelineEntries } from './schema';

type Terms = Omit<Parsed<typeof pipelineRoutes.hire>, 'id'> & { job_id: string };

/** Keeps these people from deleting their accounts until the transaction ends. */
async function holdTalent(tx: Db, cards: Card[]): Promise<void> {
  const ids = cards.map(({ talent_id }) => talent_id);
  const people = await tx.select().from(users).where(isAnyOf(users.id, ids)).for('share');
  for (const { display_name, email, deleted_at } of people) {
    if (deleted_at) throw invalid('Someone who has deleted their account cannot be hired.');
    if (!email) {
      throw invalid(`${display_name} has not joined Shoal yet, and can be hired once they have signed in.`);
    }
  }
}

async function hire(tx: Db, cards: Card[], terms: Terms, caller: Staff, now: Date): Promise<Assignment[]> {
  const hired = cards.find(({ stage }) => stage === 'hired');
  if (hired) throw stale(`${hired.talent_name} is already hired.`);
  await holdTalent(tx, cards);
  await holdApprover(tx, caller.company_id, terms.approver_id);
  const job = await findOwnJob(tx, caller, terms.job_id, { lock: true });
  await restage(tx, cards, 'hired', caller, now);
  await tx.update(jobs).set(afterHiring(job, cards.length)).where(eq(jobs.id, job.id));

  const shared = {
    ...terms,
    time_zone: terms.time_zone ?? caller.company_zone,
    company_id: caller.company_id,
  };
  const rows = await tx
    .insert(assignments)
    .values(cards.map(({ talent_id }) => ({ ...shared, talent_id, created_at: now })))
    .returning({ id: assignments.id });
  const ids = rows.map(({ id }) => id);
  const created = await findAssignments(tx, ids, now);
  await notify(tx, [...created.map(buildHireNotice), ...buildApproverNotices(created, caller)]);
  return created;
}

export const hireOne: Handler<typeof pipelineRoutes.hire> = ({ db, caller, now }, { id, ...terms }) =>
  db.transaction(async (tx) => {
    const card = await findCard(tx, caller, id, now);
    return only(await hire(tx, [card], { ...terms, job_id: card.job_id }, caller, now));
  });

export const hireCrew: Handler<typeof pipelineRoutes.hireMany> = (
  { db, caller, now },
  { id, entry_ids, ...terms },
) =>
  db.transaction(async (tx) => {
    const cards = await findCards(tx, caller, id, entry_ids, now);
    const created = await hire(tx, cards, { ...terms, job_id: id }, caller, now);
    return { assignment_ids: created.map((assignment) => assignment.id) };
  });

export const undoHire: Handler<typeof pipelineRoutes.undoHire> = ({ db, caller, now }, { id }) =>
  db.transaction(async (tx) => {
    const card = await findCard(tx, caller, id, now);
    if (!card.assignment_id) throw stale(`${card.talent_name} is not hired for this job.`);
    const job = await findOwnJob(tx, caller, card.job_id, { lock: true });
    await restage(tx, [card], await stageBeforeHire(tx, id), caller, now);
    const { frozen_at } = await lockAssignment(tx, caller, card.assignment_id, { allowFrozen: true });
    if ((await entrySpans(tx, [card.assignment_id])).size > 0) {
      throw invalid(
        'This hire cannot be undone, because it has time or expenses. End the assignment instead.',
      );
    }

    await tx.delete(assignments).where(eq(assignments.id, card.assignment_id));
    await tx.update(jobs).set(afterUndoingHire(job)).where(eq(jobs.id, job.id));
    await notify(tx, undoneHireNotices(card));
    const restoredCard = await findCard(tx, caller, id, now);
    // The entry of a deleted account was retained only because `jobs.filled` counted it.
    if (frozen_at) await tx.delete(pipelineEntries).where(eq(pipelineEntries.id, id));
    return restoredCard;
  });
