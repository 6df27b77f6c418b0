import { defineConfig } from '@playwright/test';
import e2eConfig from '../../playwright.config';

// `npm run screenshots -- logger` runs one scenario file.
export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  testMatch: '*.scenario.ts',
  outputDir: '../../test-results/screenshots',
  globalSetup: '../global-setup.ts',
  fullyParallel: true,
  workers: 2,
});
