import { fileURLToPath } from 'node:url';

// The build goes to server/dist, beside server/src, so these hold for both.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url));
export const EXTRACT_TEXT_SCRIPT = fileURLToPath(new URL('../scripts/extract-text.js', import.meta.url));
export const READ_SPREADSHEET_SCRIPT = fileURLToPath(
  new URL('../scripts/read-spreadsheet.js', import.meta.url),
);
