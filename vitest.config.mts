import { fileURLToPath } from 'node:url';
import {
  defineConfig,
  defineProject,
  type TestProjectConfiguration,
  type TestUserConfig,
} from 'vitest/config';

// Projects do not use `extends`, which would run `globalSetup` again for each of them.
export function createProject(
  options: Pick<TestUserConfig, 'name' | 'include' | 'exclude' | 'isolate'>,
): TestProjectConfiguration {
  return defineProject({
    resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
    test: {
      setupFiles: ['test/support/setup.ts'],
      // The fixtures' dates are in UTC, and the app's own client reads the device's zone.
      env: { TZ: 'UTC' },
      // Each file has its own database and server, and PostgreSQL's default `max_connections` is 100.
      maxWorkers: 3,
      testTimeout: 120_000,
      hookTimeout: 120_000,
      expect: { poll: { timeout: 20_000 } },
      ...options,
    },
  });
}

export default defineConfig({
  test: {
    globalSetup: ['test/support/global-setup.ts'],
    // Importing the server or Playwright takes seconds, so the files that do share their worker's modules.
    projects: [
      createProject({ name: 'browser', include: ['test/browser/**/*.test.ts'], isolate: false }),
      createProject({
        name: 'server',
        include: ['test/**/*.test.ts'],
        exclude: ['test/{browser,unit}/**'],
        isolate: false,
      }),
      createProject({ name: 'unit', include: ['test/unit/**/*.test.ts'] }),
    ],
  },
});
