import type { ReportFilter, ReportSummary } from '@shoal/core/contract/reports';
import { getWeekIndex, weekStart } from '@shoal/core/rules/dates';
import { groupBy } from '@shoal/core/rules/groups';
import { sumHours } from '@shoal/core/rules/hours';
import { sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { timeEntries } from '../entries/schema';
import type { DailyStep } from '../platform/area';
import type { Db } from '../platform/db/connect';
import { buildEntryScope, isCompanyWide } from './scope';
import { dailyHours } from './schema';

type DayRow = Record<'work_date' | 'hours' | 'submitted_hours', string> & { week_starts_on: number };

export async function sumHoursByWeek(
  db: Db,
  caller: Staff,
  filter: ReportFilter,
): Promise<Pick<ReportSummary, 'weeks' | 'submitted_hours'>> {
  const source = isCompanyWide(filter)
    ? sql`${dailyHours} where company_id = ${caller.company_id}`
    : sql`${timeEntries} where ${buildEntryScope(timeEntries, caller, filter)}`;
  const { rows } = await db.execute<DayRow>(sql`
    select work_date, (select week_starts_on from companies where id = ${caller.company_id}),
      coalesce(sum(hours) filter (where status = 'approved'), 0) as hours,
      coalesce(sum(hours) filter (where status = 'submitted'), 0) as submitted_hours
    from ${source} and work_date between ${filter.from} and ${filter.to}
    group by work_date order by work_date`);

  const approvedDays = rows.filter(({ hours }) => Number(hours) > 0);
  const daysByWeek = groupBy(approvedDays, (day) => getWeekIndex(day.work_date, day.week_starts_on));
  return {
    weeks: [...daysByWeek.values()].map((days) => ({
      week_start: weekStart(days[0].work_date, days[0].week_starts_on),
      hours: sumHours(days.map(({ hours }) => hours)),
    })),
    submitted_hours: sumHours(rows.map(({ submitted_hours }) => submitted_hours)),
  };
}

/** Merges the rows of each company, date and status. Skips the rows that a concurrent run is merging. */
export const compactDailyHours: DailyStep = async ({ db }) => {
  const key = sql`company_id, work_date, status`;
  await db.execute(sql`
    with merged as (
      delete from daily_hours where ctid = any(array(
        select ctid from daily_hours where (${key}) in (select ${key} from daily_hours group by ${key} having count(*) > 1)
        for update skip locked))
      returning *)
    insert into daily_hours (${key}, hours)
    select ${key}, sum(hours) from merged group by ${key} having sum(hours) <> 0`);
};
