import type { Assignment } from '@shoal/core/contract/assignments';
import { spellDate } from '@shoal/core/rules/dates';
import type { Staff } from '../accounts/caller';
import type { NoticeFor, NoticeText } from '../notices/notify';

/** Each is followed by the assignment's id. */
export const TALENT_LINK = '/work?assignment=';
export const STAFF_LINK = '/assignments/';

/** The talent's timesheet for the week that contains `date`. */
export const buildWeekLink = (assignmentId: string, date: string): string =>
  `${TALENT_LINK}${assignmentId}&week=${date}`;

function period({ start_date, end_date }: Assignment): string {
  return `from ${spellDate(start_date)} to ${spellDate(end_date)}`;
}

function toTalent({ id, talent_id }: Assignment, text: Pick<NoticeText, 'title' | 'body'>): NoticeFor {
  return { user_id: talent_id, topic: 'assignments', link: TALENT_LINK + id, needs_action: true, ...text };
}

/** One notice to the approver whom all of `group` share, or none if that is `caller`. */
export function buildApproverNotices(group: Assignment[], caller: Staff): NoticeFor[] {
  const [assignment] = group;
  if (!assignment || assignment.approver_id === caller.id) return [];
  const recipient = { user_id: assignment.approver_id, topic: 'assignments' } as const;
  if (group.length > 1) {
    return [
      {
        ...recipient,
        title: `You are the approver for ${group.length} assignments`,
        body: 'Their hours and expenses now come to you.',
        link: `/assignments?approver_id=${assignment.approver_id}`,
      },
    ];
  }
  return [
    {
      ...recipient,
      about_user_id: assignment.talent_id,
      title: `You are the approver for ${assignment.talent_name}`,
      body: `${assignment.job_title}, ${period(assignment)}.`,
      link: STAFF_LINK + assignment.id,
    },
  ];
}

export function buildHireNotice(assignment: Assignment): NoticeFor {
  return toTalent(assignment, {
    title: `You are hired: ${assignment.job_title}`,
    body: `Your assignment with ${assignment.company_name} runs ${period(assignment)}.`,
  });
}

export function newDatesNotice(assignment: Assignment): NoticeFor {
  return toTalent(assignment, {
    title: `New dates: ${assignment.job_title}`,
    body: `Your assignment with ${assignment.company_name} now runs ${period(assignment)}.`,
  });
}
