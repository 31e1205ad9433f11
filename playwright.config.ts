import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './dev/web/chromium';
import { CAMERA_FEED } from './test/e2e/support/camera';

const fakeCamera = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${CAMERA_FEED}`,
];

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(fakeCamera),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
