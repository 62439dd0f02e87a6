import { and, eq, sql } from 'drizzle-orm';
import { isWaiting } from '../approvals/states';
import { assignments } from '../assignments/schema';
import type { EntryTable } from '../entries/access';
import { recordHistory } from '../entries/history';
import { expenses, timeEntries } from '../entries/schema';
import { jobs } from '../jobs/schema';
import { threads } from '../messages/schema';
import { newsPosts } from '../news/schema';
import { broadcast } from '../notices/notify';
import { pipelineNotes } from '../pipeline/schema';
import type { Db } from '../platform/db/connect';
import { pools } from '../pools/schema';
import { companies, type CompanyRow, invitations } from './schema';

/** A closed company has no approver, so its submitted entries would stay pending forever. */
async function rejectSubmittedEntries(
  tx: Db,
  company: CompanyRow,
  actorId: string,
  now: Date,
): Promise<void> {
  const reason = 'The company closed before deciding this.';
  async function rejectRows(table: EntryTable): Promise<string[]> {
    const rows = await tx
      .update(table)
      .set({ status: 'rejected', reject_reason: reason, decided_at: now, decided_by: actorId })
      .where(and(eq(table.company_id, company.id), isWaiting(table)))
      .returning({ id: table.id });
    return rows.map(({ id }) => id);
  }
  const entryIds = { time_entry_ids: await rejectRows(timeEntries), expense_ids: await rejectRows(expenses) };
  await recordHistory(tx, entryIds, { action: 'rejected', actor_id: actorId, at: now, detail: reason });
}

async function notifyEventAttendees(tx: Db, company: CompanyRow, now: Date): Promise<void> {
  const attendees = sql`
    select distinct user_id from rsvps join events on events.id = event_id
    where company_id = ${company.id} and answer <> 'no' and ends_at > ${now} and cancelled_at is null`;
  await broadcast(tx, attendees, {
    topic: 'events',
    title: `Cancelled: all events of ${company.name}`,
    body: 'The company has left Shoal, so the events that you answered are no longer in your calendar.',
    link: '/events',
    needs_action: true,
  });
}

/** Retains the company name, published jobs and assignments, which talent need for their work history. */
export async function closeCompanyRecords(
  tx: Db,
  company: CompanyRow,
  actorId: string,
  now: Date,
): Promise<void> {
  const { id } = company;
  await tx.update(companies).set({ closed_at: now, logo_url: null }).where(eq(companies.id, id));
  await tx.update(assignments).set({ frozen_at: now }).where(eq(assignments.company_id, id));
  await rejectSubmittedEntries(tx, company, actorId, now);
  // A message report for this company would reach no admin.
  await tx.update(threads).set({ company_id: null }).where(eq(threads.company_id, id));
  await tx.delete(invitations).where(eq(invitations.company_id, id));
  await tx.delete(pipelineNotes).where(sql`${pipelineNotes.entry_id} in (
    select entry.id from pipeline_entries entry join jobs on jobs.id = entry.job_id where jobs.company_id = ${id})`);
  await tx.delete(jobs).where(and(eq(jobs.company_id, id), eq(jobs.status, 'draft')));
  await tx
    .update(jobs)
    .set({ status: 'closed' })
    .where(and(eq(jobs.company_id, id), eq(jobs.status, 'open')));
  await tx.delete(newsPosts).where(eq(newsPosts.company_id, id));
  await notifyEventAttendees(tx, company, now);
  await tx.delete(pools).where(eq(pools.company_id, id));
  await broadcast(
    tx,
    sql`
    select distinct talent_id as user_id from assignments join users on users.id = talent_id
    where assignments.company_id = ${id} and users.email is not null`,
    {
      topic: 'assignments',
      title: `${company.name} has left Shoal`,
      body: 'Your approved time and expenses stay. Take up any other entries with the company itself.',
      link: '/work',
    },
  );
}
