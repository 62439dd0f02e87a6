import { type Home, type homeRoutes, MAX_PENDING_COUNT } from '@shoal/core/contract/home';
import { dateIn } from '@shoal/core/rules/dates';
import { type SQL, sql } from 'drizzle-orm';
import type { Staff } from '../accounts/caller';
import { selectWaitingCount } from '../approvals/queue';
import type { Handler } from '../platform/area';
import type { Placeholders } from '../platform/db/placeholders';
import { definePreparedQuery } from '../platform/db/prepared';
import { buildCappedCount, only } from '../platform/db/sql';

const queryHome = definePreparedQuery(({ caller, today }: Placeholders<{ caller: Staff; today: string }>) => {
  const isOwnCompany = sql`company_id = ${caller.company_id}`;
  const selectEarliestMembers = (statusFilter: SQL): SQL => sql`
    select pools.id from pools, lateral (
      select joined_at from pool_members where pool_id = pools.id and ${statusFilter} order by status, joined_at limit 1
    ) earliest where ${isOwnCompany}`;
  // `max` always uses an index. For `exists`, the planner scans the table when one company owns most of its rows.
  return sql<Home>`
    select
      ${buildCappedCount(sql`select from pools join pool_members on pool_id = pools.id where ${isOwnCompany} and status = 'requested'`, MAX_PENDING_COUNT)} as requests,
      (${selectEarliestMembers(sql`status = 'requested'`)} order by joined_at limit 1) as requests_pool_id,
      ${buildCappedCount(sql`select from jobs join pipeline_entries on job_id = jobs.id where ${isOwnCompany} and status = 'open' and stage = 'interested'`, MAX_PENDING_COUNT)} as applicants,
      ${selectWaitingCount(caller, today, MAX_PENDING_COUNT)} as approvals,
      json_build_object(
        'pool', exists (select from pools where ${isOwnCompany}),
        'members', exists (${selectEarliestMembers(sql`status in ('member', 'invited')`)}),
        'job', exists (select from jobs where ${isOwnCompany} and status <> 'draft'),
        'hire', (select max(end_date) from assignments where ${isOwnCompany}) is not null
      ) as first_steps`;
});

export const getHome: Handler<typeof homeRoutes.get> = async ({ db, caller, now }) =>
  only(await queryHome(db, { caller, today: dateIn(caller.company_zone, now) }));
