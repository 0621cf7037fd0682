import { defineConfig } from '@playwright/test';
import { PHONE, chromiumOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: true,
  reporter: 'list',
  use: { ...PHONE, launchOptions: chromiumOptions() },
});
