import { fork } from 'node:child_process';
import { type ApiError, invalid, tooLarge, tooOften } from '@shoal/core/errors';
import { LIMITS, MB } from '@shoal/core/limits';
import pLimit from 'p-limit';
import { EXTRACT_TEXT_SCRIPT } from '../paths';

const MAX_MEMORY_BYTES = 256 * MB;
const TIMEOUT_MS = 20_000;
const MAX_CONCURRENT_PROCESSES = 2;
const MAX_QUEUE_LENGTH = 8;

const limitConcurrency = pLimit(MAX_CONCURRENT_PROCESSES);

const ERROR_MESSAGES = {
  unsupported_type: 'Choose a PDF or a Word file (.docx).',
  encrypted: 'This PDF has a password. Save a copy without one.',
  malformed: 'This file is damaged. Save it again as a PDF or a Word file.',
  no_text:
    'This file has no text that can be read, so it may be a scan. Choose the original PDF or Word file.',
  too_large: `This file holds too much to read. A CV can have ${LIMITS.cvPages} pages and ${LIMITS.cvCharacters.toLocaleString('en')} characters.`,
};

type ErrorCode = keyof typeof ERROR_MESSAGES;
type ExtractionResult = { text: string } | { error: ErrorCode };

function createExtractionError(code: ErrorCode): ApiError {
  return code === 'too_large' ? tooLarge(ERROR_MESSAGES[code]) : invalid(ERROR_MESSAGES[code], 'file');
}

function runExtractionProcess(bytes: Buffer): Promise<ExtractionResult> {
  // `env` is empty because the child parses untrusted input and must not inherit the server's secrets.
  const child = fork(EXTRACT_TEXT_SCRIPT, {
    env: {},
    execArgv: [],
    stdio: 'ignore',
    serialization: 'advanced',
    timeout: TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  return new Promise<ExtractionResult>((resolve, reject) => {
    child.once('message', resolve).on('error', reject);
    child.once('exit', (exitCode, signal) => {
      // A signal means that `TIMEOUT_MS` elapsed or that the process ran out of memory.
      if (signal) resolve({ error: 'too_large' });
      else reject(new Error(`${EXTRACT_TEXT_SCRIPT} exited with code ${exitCode} before sending a result.`));
    });
    child.send({
      bytes,
      maxPages: LIMITS.cvPages,
      maxCharacters: LIMITS.cvCharacters,
      maxMemoryBytes: MAX_MEMORY_BYTES,
    });
  }).finally(() => child.kill('SIGKILL'));
}

export async function extractCvText(bytes: Buffer): Promise<string> {
  if (limitConcurrency.pendingCount >= MAX_QUEUE_LENGTH)
    throw tooOften('Many CVs are being read just now. Try again in a minute.');
  const result = await limitConcurrency(runExtractionProcess, bytes);
  if ('error' in result) throw createExtractionError(result.error);
  if (!/\p{L}{2}/u.test(result.text)) throw createExtractionError('no_text');
  return result.text;
}
