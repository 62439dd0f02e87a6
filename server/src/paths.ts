import { fileURLToPath } from 'node:url';

// The build goes to server/dist, beside server/src, so these hold for both.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const WEB_DIR = fileURLToPath(new URL('../../dist/web', import.meta.url));
export const PARSERS_DIR = fileURLToPath(new URL('../dist/parsers', import.meta.url));
