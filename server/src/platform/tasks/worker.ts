import { Logger as WorkerLogger, run, type Runner, runOnce, type RunnerOptions } from 'graphile-worker';
import type { Logger } from 'pino';
import type { Area } from '../area';
import type { Runtime } from '../parts';
import type { Task } from './task';

export const WORKER_CONCURRENCY = 4;

export function workerLogger(log: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message) => {
    if (level === 'error' || level === 'warning') log.warn(message);
  });
}

export async function runDailySteps(runtime: Runtime, areas: Area[]): Promise<void> {
  for (const step of areas.flatMap((area) => area.daily ?? [])) await step(runtime);
}

function tasksOf(areas: Area[]): Task<never>[] {
  // Every hour, because a day begins at a different hour in each company's zone.
  const daily: Task<never> = {
    name: 'daily',
    cron: '5 * * * *',
    run: (runtime) => runDailySteps(runtime, areas),
  };
  return [daily, ...areas.flatMap((area) => area.tasks ?? [])];
}

function options(runtime: Runtime, tasks: Task<never>[]): RunnerOptions {
  return {
    pgPool: runtime.connections,
    logger: workerLogger(runtime.log),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      tasks.map((task) => [
        task.name,
        (payload: unknown): Promise<void> => task.run(runtime, payload as never),
      ]),
    ),
  };
}

export function startWorker(runtime: Runtime, areas: Area[]): Promise<Runner> {
  const tasks = tasksOf(areas);
  const crontab = tasks
    .flatMap(({ cron, name }) => (cron ? `${cron} ${name} ?max=3&jobKey=${name}` : []))
    .join('\n');
  return run({ ...options(runtime, tasks), concurrency: WORKER_CONCURRENCY, crontab });
}

export function runWaitingJobs(runtime: Runtime, areas: Area[]): Promise<void> {
  return runOnce(options(runtime, tasksOf(areas)));
}
