import { type SQL, sql } from 'drizzle-orm';
import type { Db } from '../db/connect';
import type { Placeholders } from '../db/placeholders';
import { definePreparedQuery } from '../db/prepared';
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

interface NewJob extends Schedule {
  taskName: string;
  payloadJson: string;
  priority?: number;
}

const addJob = definePreparedQuery(
  ({ taskName, payloadJson, runAt, delaySeconds, key, priority }: Placeholders<NewJob>) => sql`
    select from graphile_worker.add_job(
      ${taskName}::text,
      ${payloadJson}::json,
      run_at => coalesce(${runAt ?? null}::timestamptz, now() + make_interval(secs => ${delaySeconds ?? 0})),
      job_key => ${key ?? null}::text,
      priority => ${priority ?? 0}::int
    )`,
);

/** Give it the transaction of the cause, so that the two commit together. */
export async function enqueue<Payload>(
  db: Db,
  task: Task<Payload>,
  payload: Payload,
  { runAt, delaySeconds, key }: Schedule = {},
): Promise<void> {
  await addJob(db, {
    taskName: task.name,
    payloadJson: JSON.stringify(payload),
    runAt,
    delaySeconds,
    key: key === undefined ? undefined : buildJobKey(task, key),
    priority: task.priority,
  });
}

/** `enqueue` as a column, for a cause that is a single statement. `payload` is a JSON expression. */
export function buildEnqueueColumn(task: Task<never>, payload: SQL): SQL {
  return sql`(graphile_worker.add_job(${task.name}::text, ${payload}, priority => ${task.priority ?? 0}::int)).id`;
}

/** Removes the pending job that was enqueued with `key`, if any. */
export async function dequeue(db: Db, task: Task<never>, key: string): Promise<void> {
  await db.execute(sql`select from graphile_worker.remove_job(${buildJobKey(task, key)}::text)`);
}
