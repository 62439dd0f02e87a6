import { type Home, type homeRoutes, MOST_COUNTED } from '@shoal/core/contract/home';
import { type SQL, sql } from 'drizzle-orm';
import type { Handler } from '../platform/area';
import { only } from '../platform/db/sql';

function counted(rows: SQL): SQL {
  return sql`(select count(*)::int from (${rows} limit ${sql.raw(String(MOST_COUNTED))}) counted)`;
}

export const getHome: Handler<typeof homeRoutes.get> = async ({ db, caller }) => {
  const ours = sql`company_id = ${caller.company_id}`;
  const firstOfEachPool = (status: SQL): SQL => sql`
    select pools.id from pools, lateral (
      select joined_at from pool_members where pool_id = pools.id and ${status} order by status, joined_at limit 1
    ) earliest where ${ours}`;
  const { rows } = await db.execute<Home>(sql`
    select
      ${counted(sql`select from pools join pool_members on pool_id = pools.id where ${ours} and status = 'requested'`)} as requests,
      (${firstOfEachPool(sql`status = 'requested'`)} order by joined_at limit 1) as requests_pool_id,
      ${counted(sql`select from jobs join pipeline_entries on job_id = jobs.id where ${ours} and status = 'open' and stage = 'interested'`)} as applicants,
      json_build_object(
        'pool', exists (select from pools where ${ours}),
        'members', exists (${firstOfEachPool(sql`status in ('member', 'invited')`)}),
        'job', exists (select from jobs where ${ours} and status <> 'draft'),
        'hire', exists (select from assignments where ${ours})
      ) as first_steps`);
  return only(rows);
};
