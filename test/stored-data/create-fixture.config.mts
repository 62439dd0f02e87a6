import { defineConfig } from 'vitest/config';
import baseConfig from '../../vitest.config.mts';

export default defineConfig({
  ...baseConfig,
  test: { ...baseConfig.test, projects: undefined, include: ['test/stored-data/create-fixture.ts'] },
});
