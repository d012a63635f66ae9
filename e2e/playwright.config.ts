import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 4173);
const LISTEN_ADDRESS = `127.0.0.1:${PREVIEW_PORT + 1}`;
const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 20000 },
  workers: 1,
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20000,
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'browser', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300000,
      use: { deviceScaleFactor: 1.5 },
    },
  ],
  webServer: [
    {
      command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS} --port ${PREVIEW_PORT}`,
      cwd: '..',
      port: PREVIEW_PORT,
      env: { LISTEN_ADDRESS },
      timeout: 300000,
    },
    {
      command: 'go run ./cmd/devserver',
      cwd: '../server',
      url: `https://${LISTEN_ADDRESS}/healthz`,
      ignoreHTTPSErrors: true,
      env: {
        LISTEN_ADDRESS,
        DATABASE_URL: process.env.E2E_DATABASE_URL ?? 'postgres:///tallyline_e2e',
        WORKBOOK_DIRECTORY: '.dev/e2e-workbooks',
      },
      timeout: 300000,
    },
  ],
});
