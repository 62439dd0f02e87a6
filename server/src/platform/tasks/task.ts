import { sql } from 'drizzle-orm';
import type { Db } from '../db/connect';
import type { Runtime } from '../parts';

/** How many jobs of each lane a process runs at once. A lane has workers of its own, so a slow one holds up no other. */
export const LANES = { work: 4, mail: 2, codes: 4 };

/** Ends a job that would fail in the same way at every try. */
export class PermanentFailure extends Error {}

/** Work for the job queue. It is tried again until it succeeds, so it must be safe to run twice. */
export interface Task<Payload> {
  name: string;
  /** `work` by default. A task that waits on the mail server belongs in `mail`. */
  lane?: keyof typeof LANES;
  /** Lower runs first. */
  priority?: number;
  /** Also runs by itself at these times, in crontab's notation. */
  cron?: string;
  run: (runtime: Runtime, payload: Payload) => Promise<void>;
}

interface Schedule {
  runAt?: Date;
  /** An alternative to `runAt`, measured on the database's clock. */
  delaySeconds?: number;
  /** Replaces a waiting job of this task that has the same key. */
  key?: string;
}

const buildJobKey = (task: Task<never>, key: string): string => `${task.name}:${key}`;

/** Give it the transaction of the cause, so that the two commit together. */
export async function enqueue<Payload>(
  db: Db,
  task: Task<Payload>,
  payload: Payload,
  schedule: Schedule = {},
): Promise<void> {
  await db.execute(sql`
    select from graphile_worker.add_job(
      ${task.name}::text,
      ${JSON.stringify(payload)}::json,
      run_at => coalesce(
        ${schedule.runAt ?? null}::timestamptz, now() + make_interval(secs => ${schedule.delaySeconds ?? 0})),
      job_key => ${schedule.key === undefined ? null : buildJobKey(task, schedule.key)}::text,
      priority => ${task.priority ?? 0}::int
    )`);
}

/** Removes the pending job that was enqueued with `key`, if any. */
export async function dequeue(db: Db, task: Task<never>, key: string): Promise<void> {
  await db.execute(sql`select from graphile_worker.remove_job(${buildJobKey(task, key)}::text)`);
}
