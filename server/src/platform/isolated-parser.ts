import { fork } from 'node:child_process';
import { join } from 'node:path';
import { tooOften } from '@shoal/core/errors';
import pLimit from 'p-limit';
import type { ParserRequest } from '../parsers/supervisor';
import type { Parts } from './parts';

const TIMEOUT_MS = 20_000;
const MAX_CONCURRENT_PROCESSES = 2;
const MAX_QUEUE_LENGTH = 8;

const limitConcurrency = pLimit(MAX_CONCURRENT_PROCESSES);

type ParserResult<Result> = Result | { error: 'too_large' };

function runProcess<Result>(scriptPath: string, request: ParserRequest): Promise<ParserResult<Result>> {
  // `env` is empty because the child parses untrusted input and must not inherit the server's secrets.
  const child = fork(scriptPath, {
    env: {},
    execArgv: [],
    stdio: 'ignore',
    serialization: 'advanced',
    timeout: TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  return new Promise<ParserResult<Result>>((resolve, reject) => {
    child.once('message', (result) => resolve(result as Result)).on('error', reject);
    child.once('exit', (exitCode, signal) => {
      // A signal means that `TIMEOUT_MS` elapsed or that the process ran out of memory.
      if (signal) resolve({ error: 'too_large' });
      else reject(new Error(`${scriptPath} exited with code ${exitCode} before sending a result.`));
    });
    child.send(request);
  }).finally(() => child.kill('SIGKILL'));
}

/** Runs the parser `name` on `request.bytes` in a child process, limited to `TIMEOUT_MS` and `request.maxMemoryBytes`. */
export async function runIsolatedParser<Result>(
  { parserDirectory }: Parts,
  name: 'document' | 'spreadsheet',
  request: ParserRequest,
): Promise<ParserResult<Result>> {
  if (limitConcurrency.pendingCount >= MAX_QUEUE_LENGTH)
    throw tooOften('Many files are being read just now. Try again in a minute.');
  return limitConcurrency(() => runProcess<Result>(join(parserDirectory, `${name}.js`), request));
}
