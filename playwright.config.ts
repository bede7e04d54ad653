import { defineConfig } from '@playwright/test';
import { PREVIEW_URL } from './dev/ports';
import { createLaunchOptions } from './test/e2e/support/launchOptions';

export default defineConfig({
  timeout: 120000,
  expect: { timeout: 30000 },
  retries: 0,
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    actionTimeout: 30000,
    screenshot: 'only-on-failure',
    launchOptions: createLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    {
      name: 'bench',
      testDir: 'bench',
      testMatch: '*.bench.ts',
      timeout: 600000,
    },
  ],
});
