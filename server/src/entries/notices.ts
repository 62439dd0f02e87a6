import type { Assignment } from '@shoal/core/contract/assignments';
import type { Entry, Expense, TimeEntry } from '@shoal/core/contract/entries';
import { spellDate } from '@shoal/core/rules/dates';
import { sum } from '@shoal/core/rules/decimals';
import { dateOf } from '@shoal/core/rules/entries';
import { totalsByCurrency } from '@shoal/core/rules/money';
import type { Staff, Talent } from '../accounts/caller';
import { decidersOf } from '../approvals/deciders';
import { buildWeekLink } from '../assignments/notices';
import { type NoticeText, notify } from '../notices/notify';
import type { Db } from '../platform/db/connect';

/** "7.5 hours and 18.40 EUR in expenses". */
function formatEntryTotals(entries: Entry[]): string {
  const time = entries.filter((entry): entry is TimeEntry => 'hours' in entry);
  const hours = sum(time.map((entry) => entry.hours));
  const spent = totalsByCurrency(entries.filter((entry): entry is Expense => 'amount' in entry));
  return [
    hours.gt(0) && `${hours.toString()} ${hours.eq(1) ? 'hour' : 'hours'}`,
    spent.length > 0 &&
      `${spent.map(({ amount, currency }) => `${amount} ${currency}`).join(' + ')} in expenses`,
  ]
    .filter(Boolean)
    .join(' and ');
}

/** Notifies the talent of an `action` by staff on `entry`. Does nothing if `caller` is the talent. */
export async function notifyTalent(
  tx: Db,
  caller: Talent | Staff,
  { talent_id }: { talent_id: string },
  action: 'entered' | 'corrected' | 'deleted',
  entry: Entry,
): Promise<void> {
  if (caller.role === 'talent') return;
  await notify(tx, [
    {
      user_id: talent_id,
      about_user_id: caller.id,
      topic: 'entries',
      title: `${caller.display_name} ${action} ${'hours' in entry ? 'hours' : 'an expense'} for you`,
      body: `${formatEntryTotals([entry])} on ${spellDate(dateOf(entry))}.`,
      link: buildWeekLink(entry.assignment_id, dateOf(entry)),
    },
  ]);
}

/** Notifies the approver of `assignment` and their substitute at `now`. */
export async function notifyApprovers(
  tx: Db,
  assignment: Assignment,
  { action, weekStart, entries }: { action: 'submitted' | 'recalled'; weekStart: string; entries: Entry[] },
  now: Date,
): Promise<void> {
  const notice: NoticeText = {
    about_user_id: assignment.talent_id,
    topic: 'entries',
    title: `${assignment.talent_name} ${action} a week`,
    body: `${formatEntryTotals(entries)} on ${assignment.job_title}, in the week of ${spellDate(weekStart)}.`,
    link: '/approvals',
    needs_action: action === 'submitted',
  };
  const approverIds = await decidersOf(tx, assignment, now);
  await notify(
    tx,
    approverIds.map((user_id) => ({ ...notice, user_id })),
  );
}
