import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';
import { API_PORT, API_URL, PREVIEW_URL } from './e2e/support/addresses';

function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome').toString().trim()
  );
}

export default defineConfig({
  projects: [
    { name: 'browser', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: 'node --import tsx apps/server/test/support/start-dev-server.ts browser',
      env: { PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    {
      command: 'npm run build --workspace apps/preview && node --import tsx e2e/support/serve-preview.ts',
      url: PREVIEW_URL,
      timeout: 900_000,
    },
  ],
});
