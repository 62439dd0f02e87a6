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

function options(runtime: Runtime, areas: Area[]): RunnerOptions {
  const daily: Task<never> = { name: 'daily', run: () => runDailySteps(runtime, areas) };
  const tasks = [daily, ...areas.flatMap((area) => area.tasks ?? [])];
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
  // Every hour, because a day begins at a different hour in each company's zone.
  return run({
    ...options(runtime, areas),
    concurrency: WORKER_CONCURRENCY,
    crontab: '5 * * * * daily ?fill=1h&max=3',
  });
}

export function runWaitingJobs(runtime: Runtime, areas: Area[]): Promise<void> {
  return runOnce(options(runtime, areas));
}
