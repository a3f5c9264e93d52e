import { defineConfig } from '@playwright/test';
import { executablePath } from './scripts/chromium';
import { TEST_PORT } from './scripts/port';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // Most of a test's time is spent waiting for the page.
  workers: '75%',
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${TEST_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 8000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath },
  },
  webServer: {
    command: `npx sirv dist-test --host 127.0.0.1 --port ${TEST_PORT} --quiet`,
    port: TEST_PORT,
  },
});
