import { REMIND_AFTER_DAYS } from '@shoal/core/rules/approvals';
import { dateIn, spellDate } from '@shoal/core/rules/dates';
import { groupBy } from '@shoal/core/rules/groups';
import { type SQL, sql } from 'drizzle-orm';
import { buildWeekLink } from '../assignments/notices';
import type { EntryTable } from '../entries/access';
import { expenses, timeEntries } from '../entries/schema';
import { type NoticeFor, notify } from '../notices/notify';
import type { DailyStep } from '../platform/area';
import { decidersOf } from './deciders';
import { isWaiting } from './states';

export interface Decided {
  assignment_id: string;
  talent_id: string;
  date: string;
}

export interface Verdict {
  action: 'approved' | 'rejected' | 'undone';
  reason?: string | null;
}

const countOf = (entries: number): string => (entries === 1 ? '1 entry' : `${entries} entries`);

function wording(
  { action, reason }: Verdict,
  entries: string,
  days: string,
): { title: string; body: string } {
  switch (action) {
    case 'approved':
      return { title: `${entries} approved`, body: `What you submitted for ${days} is approved.` };
    case 'rejected':
      return {
        title: `${entries} rejected`,
        body: `Correct ${days} and submit again. The reason: ${reason}`,
      };
    case 'undone':
      return {
        title: `Approval of ${entries} undone`,
        body: `${days} will be decided again. The reason: ${reason}`,
      };
  }
}

/** One notice for each assignment, however many of its entries were decided. */
export function buildDecisionNotices(decided: Decided[], verdict: Verdict): NoticeFor[] {
  return [...groupBy(decided, (entry) => entry.assignment_id)].map(([assignmentId, entries]) => {
    const [first] = entries.sort((one, other) => (one.date < other.date ? -1 : 1));
    const last = entries.at(-1) ?? first;
    const days = [...new Set([first.date, last.date])].map(spellDate).join(' to ');
    return {
      ...wording(verdict, countOf(entries.length), days),
      user_id: first.talent_id,
      topic: 'entries',
      link: buildWeekLink(assignmentId, first.date),
      needs_action: verdict.action === 'rejected',
    };
  });
}

/** Once for all that reached an approver on one day, so that a team's week makes one reminder. */
export const remindApprovers: DailyStep = async ({ db, clock }) => {
  const now = clock();
  const waiting = (table: EntryTable): SQL =>
    sql`select assignment_id, submitted_at from ${table} where ${isWaiting(table)}`;
  const { rows } = await db.execute<{
    company_id: string;
    approver_id: string;
    time_zone: string;
    submits: string[];
  }>(sql`
    select company_id, approver_id, companies.time_zone, json_agg(distinct submitted_at) as submits
    from (${waiting(timeEntries)} union all ${waiting(expenses)}) entry
    join assignments on assignments.id = entry.assignment_id
    join companies on companies.id = assignments.company_id
    where submitted_at <= ${now}::timestamptz - make_interval(days => ${REMIND_AFTER_DAYS})
    group by 1, 2, 3`);

  for (const late of rows) {
    const days = [...new Set(late.submits.map((at) => dateIn(late.time_zone, new Date(at))))];
    const deciders = await decidersOf(db, late, now);
    const reminders = days.flatMap((day) =>
      deciders.map((user_id): NoticeFor => ({
        user_id,
        topic: 'entries',
        title: 'Entries are still waiting for you',
        body: `They were submitted on ${spellDate(day)}. Only approved entries reach payroll.`,
        link: '/approvals',
        needs_action: true,
        once: `undecided:${late.approver_id}:${day}`,
      })),
    );
    await db.transaction((tx) => notify(tx, reminders));
  }
};
