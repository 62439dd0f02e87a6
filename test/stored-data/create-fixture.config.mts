import { defineConfig } from 'vitest/config';
import baseConfig, { createProject } from '../../vitest.config.mts';

export default defineConfig({
  test: {
    ...baseConfig.test,
    projects: [createProject({ name: 'fixture', include: ['test/stored-data/create-fixture.ts'] })],
  },
});
