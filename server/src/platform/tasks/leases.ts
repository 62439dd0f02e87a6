import { sql } from 'drizzle-orm';
import type { Job, WorkerEvents } from 'graphile-worker';
import type { Db } from '../db/connect';
import type { Runtime } from '../parts';
import { runPeriodically } from '../periodic';

const RENEWALS_PER_LEASE = 3;

async function renewLeases(db: Db, jobIds: string[]): Promise<void> {
  await db.execute(sql`
    insert into task_leases (job_id) select distinct unnest(${sql.param(jobIds)}::bigint[])
    on conflict (job_id) do update set renewed_at = now()`);
}

/** graphile-worker unlocks by worker pool, so another job of the same pool may run twice, which every task permits. */
async function unlockExpiredJobs(db: Db, leaseSeconds: number): Promise<void> {
  const cutoff = sql`now() - make_interval(secs => ${leaseSeconds})`;
  await db.execute(sql`delete from task_leases where renewed_at < ${cutoff}`);
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_at < ${cutoff} and id not in (select job_id from task_leases)
    group by locked_by`);
}

/**
 * graphile-worker keeps a job locked for four hours if its process is killed, or if the query that fetches or
 * completes it is cut off. Each process therefore renews a lease on its running jobs, and unlocks any job that has
 * had no lease for `JOB_LEASE_SECONDS`. Returns the function that stops this.
 */
export function startLeaseRenewal({ db, settings, log }: Runtime, events: WorkerEvents): () => Promise<void> {
  const runningJobs = new Set<Job>();
  events.on('job:start', ({ job }) => runningJobs.add(job));
  events.on('job:complete', ({ job }) => runningJobs.delete(job));

  async function updateJobLeases(): Promise<void> {
    const jobIds = [...runningJobs].map((job) => job.id);
    if (jobIds.length > 0) await renewLeases(db, jobIds);
    await unlockExpiredJobs(db, settings.JOB_LEASE_SECONDS);
  }

  return runPeriodically(updateJobLeases, (settings.JOB_LEASE_SECONDS * 1000) / RENEWALS_PER_LEASE, log);
}
