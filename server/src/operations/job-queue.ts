import { sql } from 'drizzle-orm';
import type { DailyStep } from '../platform/area';
import type { Db } from '../platform/db/connect';

const FAILED_JOB_RETENTION_DAYS = 14;

type QueueStatistics = {
  task: string;
  state: 'running' | 'failed' | 'due' | 'retrying' | 'scheduled';
  job_count: number;
  /** Time since the earliest `run_at`. */
  delay_seconds: number;
};

export async function getQueueStatistics(db: Db): Promise<QueueStatistics[]> {
  const { rows } = await db.execute<QueueStatistics>(sql`
    select task_identifier as task,
      case
        when locked_at is not null then 'running'
        when attempts >= max_attempts then 'failed'
        when run_at <= now() then 'due'
        when attempts > 0 then 'retrying'
        else 'scheduled'
      end as state,
      count(*)::int as job_count,
      extract(epoch from now() - min(run_at))::float as delay_seconds
    from graphile_worker.jobs
    group by task, state`);
  return rows;
}

/** graphile-worker keeps a job with no attempts left indefinitely, and its payload can hold an e-mail address. */
export const clearFailedJobs: DailyStep = async ({ db }) => {
  await db.execute(sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and run_at < now() - make_interval(days => ${FAILED_JOB_RETENTION_DAYS})))`);
};
