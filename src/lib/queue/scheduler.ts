import { createKeyedMutex } from './mutex';
import type { SyncResult } from './sender';

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Runs `task` one call at a time, and repeats it with exponential backoff while it returns 'retry'. */
export class SyncScheduler {
  isRunning = false;
  private readonly runExclusive = createKeyedMutex();
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private pendingRun?: Promise<void>;

  constructor(private readonly task: () => Promise<SyncResult>) {}

  start(): void {
    this.isRunning = true;
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  /** Resolves after a run that started after this call. Calls made during a run share the next run. */
  requestRun(): Promise<void> {
    this.pendingRun ??= this.runExclusive('run', () => {
      this.pendingRun = undefined;
      return this.runTask();
    });
    return this.pendingRun;
  }

  private async runTask(): Promise<void> {
    clearTimeout(this.retryTimer);
    const result = await this.task();
    if (result === 'complete') this.failureCount = 0;
    if (result !== 'retry' || !this.isRunning) return;

    const delay = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.requestRun(), delay);
  }
}
