import {
  Logger as WorkerLogger,
  parseCrontab,
  run,
  type Runner,
  runOnce,
  type RunnerOptions,
} from 'graphile-worker';
import type { Logger } from 'pino';
import type { Area } from '../area';
import type { Runtime } from '../parts';
import { LANES, PermanentFailure, type Task } from './task';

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

async function attempt(runtime: Runtime, task: Task<never>, payload: unknown): Promise<void> {
  try {
    await task.run(runtime, payload as never);
  } catch (error) {
    if (!(error instanceof PermanentFailure)) throw error;
    runtime.log.warn({ task: task.name, reason: error.message }, 'gave up a job');
  }
}

function options(runtime: Runtime, tasks: Task<never>[]): RunnerOptions {
  return {
    pgPool: runtime.connections,
    logger: workerLogger(runtime.log),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      tasks.map((task) => [task.name, (payload: unknown): Promise<void> => attempt(runtime, task, payload)]),
    ),
  };
}

export async function startWorker(runtime: Runtime, areas: Area[]): Promise<Pick<Runner, 'stop'>> {
  const runners = await Promise.all(
    Object.entries(LANES).map(([lane, concurrency]) => {
      const tasks = tasksOf(areas).filter((task) => (task.lane ?? 'work') === lane);
      const crontab = tasks.flatMap(({ cron, name }) =>
        cron ? `${cron} ${name} ?max=3&jobKey=${name}` : [],
      );
      return run({
        ...options(runtime, tasks),
        concurrency,
        parsedCronItems: parseCrontab(crontab.join('\n')),
      });
    }),
  );
  return { stop: async () => void (await Promise.all(runners.map((runner) => runner.stop()))) };
}

export function runWaitingJobs(runtime: Runtime, areas: Area[]): Promise<void> {
  return runOnce(options(runtime, tasksOf(areas)));
}
