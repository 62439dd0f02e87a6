import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Importing the server takes seconds, so the files that start it in-process share their worker's modules.
const IN_PROCESS_TESTS = 'test/{acceptance,access,api,robustness}/**/*.test.ts';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    setupFiles: ['test/support/setup.ts'],
    // Each file has its own database and server, and PostgreSQL's default `max_connections` is 100.
    maxWorkers: 3,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    globalSetup: ['test/support/global-setup.ts'],
    projects: [
      { extends: true, test: { name: 'shared', include: [IN_PROCESS_TESTS], isolate: false } },
      {
        extends: true,
        test: { name: 'isolated', include: ['test/**/*.test.ts'], exclude: [IN_PROCESS_TESTS] },
      },
    ],
  },
});
