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

/** Someone who names themselves as the approver needs no telling. */
export function approverNotices(assignment: Assignment, caller: Staff): NoticeFor[] {
  if (assignment.approver_id === caller.id) return [];
  return [
    {
      user_id: assignment.approver_id,
      about_user_id: assignment.talent_id,
      topic: 'assignments',
      title: `You are the approver for ${assignment.talent_name}`,
      body: `${assignment.job_title}, ${period(assignment)}.`,
      link: STAFF_LINK + assignment.id,
    },
  ];
}

export function hireNotices(assignment: Assignment, caller: Staff): NoticeFor[] {
  const hired = toTalent(assignment, {
    title: `You are hired: ${assignment.job_title}`,
    body: `Your assignment with ${assignment.company_name} runs ${period(assignment)}.`,
  });
  return [hired, ...approverNotices(assignment, caller)];
}

export function newDatesNotice(assignment: Assignment): NoticeFor {
  return toTalent(assignment, {
    title: `New dates: ${assignment.job_title}`,
    body: `Your assignment with ${assignment.company_name} now runs ${period(assignment)}.`,
  });
}
