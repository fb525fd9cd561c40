import { defineConfig } from '@playwright/test';
import findChromium from '../testing/chromium.js';

export default defineConfig({
  testMatch: '*.pictures.js',
  globalSetup: '../preview/build.js',
  outputDir: '../../test-results/pictures',
  workers: 1,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: Number(process.env.PICTURE_SCALE ?? 1),
    timezoneId: 'America/Toronto',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
