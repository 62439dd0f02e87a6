// The child side of platform/isolated-parser.ts. A small file can decompress to gigabytes outside the JavaScript heap,
// so a worker thread parses it while the main thread polls the resident set size.
import { once } from 'node:events';
import { parentPort, Worker, workerData } from 'node:worker_threads';

const MEMORY_POLL_INTERVAL_MS = 10;

export const TOO_LARGE = { error: 'too_large' } as const;

export interface ParserRequest {
  bytes: Uint8Array;
  /** The encoding of a text file that has no byte-order mark. Defaults to UTF-8. */
  encoding?: string;
  maxMemoryBytes: number;
}

async function superviseWorker(scriptUrl: string): Promise<void> {
  process.on('disconnect', () => process.exit());
  const [request] = (await once(process, 'message')) as [ParserRequest];
  const worker = new Worker(new URL(scriptUrl), { workerData: request });
  const memoryPoll = setInterval(() => {
    if (process.memoryUsage.rss() > request.maxMemoryBytes) sendResult(TOO_LARGE);
  }, MEMORY_POLL_INTERVAL_MS);
  function sendResult(result: unknown): void {
    clearInterval(memoryPoll);
    void worker.terminate();
    process.send?.(result);
  }
  worker.on('message', sendResult);
}

/** Answers the parent's single request with the result of `parseFile`. `scriptUrl` is the caller's `import.meta.url`. */
export async function serveRequest(
  scriptUrl: string,
  parseFile: (bytes: Buffer, encoding?: string) => Promise<object>,
): Promise<void> {
  if (!parentPort) return superviseWorker(scriptUrl);
  const { bytes, encoding } = workerData as ParserRequest;
  parentPort.postMessage(await parseFile(Buffer.from(bytes), encoding));
}
