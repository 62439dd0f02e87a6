import { EventEmitter } from 'node:events';
import {
  Logger as WorkerLogger,
  parseCrontab,
  run,
  runOnce,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import pMap from 'p-map';
import type { Logger } from 'pino';
import type { Area } from '../area';
import { redactError } from '../failures';
import type { Runtime } from '../parts';
import { startLeaseRenewal } from './leases';
import { LANES, PermanentFailure, type Task } from './task';

export function createWorkerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') log.warn(message);
  });
}

const DAILY_STEP_CONCURRENCY = 2;

/** Runs every step even if one fails, then throws the first error. */
export async function runDailySteps(runtime: Runtime, areas: Area[]): Promise<void> {
  const errors: unknown[] = [];
  const steps = areas.flatMap((area) => area.daily ?? []);
  await pMap(steps, (step) => step(runtime).catch((error: unknown) => errors.push(error)), {
    concurrency: DAILY_STEP_CONCURRENCY,
  });
  if (errors.length > 0) throw errors[0];
}

function listTasks(areas: Area[]): Task<never>[] {
  // Hourly, because a day begins at a different hour in each company's time zone.
  const daily: Task<never> = {
    name: 'daily',
    cron: '5 * * * *',
    run: (runtime) => runDailySteps(runtime, areas),
  };
  return [daily, ...areas.flatMap((area) => area.tasks ?? [])];
}

async function runTask(runtime: Runtime, task: Task<never>, payload: unknown): Promise<void> {
  try {
    await task.run(runtime, payload as never);
  } catch (error) {
    // graphile-worker logs the error, and stores its message in `last_error`.
    if (!(error instanceof PermanentFailure)) throw redactError(error);
    runtime.log.warn({ task: task.name, reason: error.message }, 'job failed permanently');
  }
}

function buildRunnerOptions(runtime: Runtime, tasks: Task<never>[], events: WorkerEvents): RunnerOptions {
  return {
    pgPool: runtime.connections,
    logger: createWorkerLogger(runtime.log),
    events,
    noHandleSignals: true,
    taskList: Object.fromEntries(
      tasks.map((task) => [task.name, (payload: unknown): Promise<void> => runTask(runtime, task, payload)]),
    ),
  };
}

/** Starts every lane. The returned function waits for the running jobs, then stops them. */
export async function startWorker(runtime: Runtime, areas: Area[]): Promise<() => Promise<void>> {
  const events: WorkerEvents = new EventEmitter();
  const stopLeaseRenewal = startLeaseRenewal(runtime, events);
  const runners = await Promise.all(
    Object.entries(LANES).map(([lane, concurrency]) => {
      const tasks = listTasks(areas).filter((task) => (task.lane ?? 'work') === lane);
      const crontab = tasks.flatMap(({ cron, name }) =>
        cron ? `${cron} ${name} ?max=3&jobKey=${name}` : [],
      );
      return run({
        ...buildRunnerOptions(runtime, tasks, events),
        concurrency,
        parsedCronItems: parseCrontab(crontab.join('\n')),
      });
    }),
  );
  return async () => {
    await Promise.all(runners.map((runner) => runner.stop()));
    await stopLeaseRenewal();
  };
}

export function runDueJobs(runtime: Runtime, areas: Area[]): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  const stopLeaseRenewal = startLeaseRenewal(runtime, events);
  return runOnce(buildRunnerOptions(runtime, listTasks(areas), events)).finally(stopLeaseRenewal);
}
