import { type ApiError, invalid, tooLarge } from '@shoal/core/errors';
import { LIMITS, MB } from '@shoal/core/limits';
import type { DocumentResult } from '../parsers/document';
import { runIsolatedParser } from '../platform/isolated-parser';
import type { Parts } from '../platform/parts';

const MAX_MEMORY_BYTES = 256 * MB;

const ERROR_MESSAGES = {
  unsupported_type: 'Choose a PDF or a Word file (.docx).',
  encrypted: 'This PDF has a password. Save a copy without one.',
  malformed: 'This file is damaged. Save it again as a PDF or a Word file.',
  no_text:
    'This file has no text that can be read, so it may be a scan. Choose the original PDF or Word file.',
  too_large: `This file holds too much to read. A CV can have ${LIMITS.cvPages} pages and ${LIMITS.cvCharacters.toLocaleString('en')} characters.`,
};

type ErrorCode = keyof typeof ERROR_MESSAGES;

function createExtractionError(code: ErrorCode): ApiError {
  return code === 'too_large' ? tooLarge(ERROR_MESSAGES[code]) : invalid(ERROR_MESSAGES[code], 'file');
}

export async function extractCvText(parts: Parts, bytes: Buffer): Promise<string> {
  const result = await runIsolatedParser<DocumentResult>(parts, 'document', {
    bytes,
    maxMemoryBytes: MAX_MEMORY_BYTES,
  });
  if ('error' in result) throw createExtractionError(result.error);
  if (!/\p{L}{2}/u.test(result.text)) throw createExtractionError('no_text');
  return result.text;
}
