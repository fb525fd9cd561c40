import { defineConfig } from '@playwright/test';
import findChromium from '../dev/testing/chromium.js';

export default defineConfig({
  testMatch: '*.spec.js',
  outputDir: '../test-results/e2e',
  workers: 1,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
});
