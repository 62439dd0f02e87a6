import type { eventRoutes } from '@shoal/core/contract/events';
import { addDays, dateIn } from '@shoal/core/rules/dates';
import { type AssignmentDate, MAX_REMINDERS } from '@shoal/core/rules/reminders';
import { sql } from 'drizzle-orm';
import { STAFF_LINK, TALENT_LINK } from '../assignments/notices';
import type { Handler } from '../platform/area';

const TALENT_COLUMNS = {
  userId: sql`talent_id`,
  subject: sql`jobs.title`,
  link: sql`${TALENT_LINK} || upcoming.id`,
};

const APPROVER_COLUMNS = {
  userId: sql`approver_id`,
  subject: sql`users.display_name || ', ' || jobs.title`,
  link: sql`${STAFF_LINK} || upcoming.id`,
};

// Depending on the time zone, the reminders of the first three dates may all be in the past. Each date is capped at
// MAX_REMINDERS rows, so this limit always leaves MAX_REMINDERS rows for later dates.
const ROW_LIMIT = 4 * MAX_REMINDERS;

export const listAssignmentDates: Handler<typeof eventRoutes.assignmentDates> = async ({
  db,
  caller,
  now,
}) => {
  const columns = caller.role === 'talent' ? TALENT_COLUMNS : APPROVER_COLUMNS;
  // A local date is at most one day behind the UTC date.
  const minDate = addDays(dateIn('UTC', now), -1);
  const { rows } = await db.execute<AssignmentDate>(sql`
    select boundary, date::text, upcoming.time_zone, ${columns.subject} as subject, ${columns.link} as link
    from (
      select id, job_id, talent_id, time_zone, boundary, date,
        row_number() over (partition by date order by id) as rank_in_date
      from assignments, lateral (values ('starts', start_date), ('ends', end_date)) as boundaries (boundary, date)
      where ${columns.userId} = ${caller.id} and frozen_at is null and end_date >= ${minDate} and date >= ${minDate}
    ) upcoming
    join jobs on jobs.id = upcoming.job_id
    join users on users.id = upcoming.talent_id
    where rank_in_date <= ${MAX_REMINDERS}
    order by upcoming.date, rank_in_date
    limit ${ROW_LIMIT}`);
  return { dates: rows };
};
