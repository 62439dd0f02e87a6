import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import { redactError } from './failures';

/**
 * Calls `action` repeatedly in this process, `intervalMs` after each call has finished, and logs its failures. The
 * returned function stops the loop and waits for a call in progress.
 */
export function runPeriodically(
  action: () => Promise<void>,
  intervalMs: number,
  log: Logger,
): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  async function runLoop(): Promise<void> {
    while (!signal.aborted) {
      try {
        await setTimeout(intervalMs, undefined, { signal });
        await action();
      } catch (error) {
        if (!signal.aborted) log.warn({ reason: redactError(error).message }, `${action.name} failed`);
      }
    }
  }

  const loopFinished = runLoop();
  return () => {
    controller.abort();
    return loopFinished;
  };
}
