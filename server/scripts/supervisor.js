// The child side of server/src/platform/isolated-parser.ts. A small file can decompress to gigabytes outside the
// JavaScript heap, so a worker thread parses it while the main thread polls the resident set size.
// The scripts in this directory are JavaScript so that Node runs them unchanged from both server/src and server/dist.
import { once } from 'node:events';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';

const MEMORY_POLL_INTERVAL_MS = 10;

export const TOO_LARGE = { error: 'too_large' };

async function superviseWorker(scriptUrl) {
  process.on('disconnect', () => process.exit());
  const [request] = await once(process, 'message');
  const worker = new Worker(new URL(scriptUrl), { workerData: request });
  const memoryPoll = setInterval(() => {
    if (process.memoryUsage.rss() > request.maxMemoryBytes) sendResult(TOO_LARGE);
  }, MEMORY_POLL_INTERVAL_MS);
  function sendResult(result) {
    clearInterval(memoryPoll);
    void worker.terminate();
    process.send(result);
  }
  worker.on('message', sendResult);
}

/** Answers the parent's single request with `parseFile(request)`. `scriptUrl` is the caller's `import.meta.url`. */
export async function serveRequest(scriptUrl, parseFile) {
  if (isMainThread) await superviseWorker(scriptUrl);
  else parentPort.postMessage(await parseFile(workerData));
}
