import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

// Workers load this file again and inherit the id, so concurrent runs share no port or directory.
const runId = Number((process.env.E2E_RUN_ID ??= String(process.pid)));
const port = 20_000 + (runId % 10_000);

const chromiumPath = execFileSync(
  'sh',
  ['-c', 'command -v chromium || command -v chromium-browser || command -v google-chrome'],
  { encoding: 'utf8' },
).trim();

const staticPreviewServer = {
  command: [
    `expo export --platform web --output-dir dist/${runId}`,
    `sirv dist/${runId} --port ${port} --host 127.0.0.1 --etag --quiet`,
  ].join(' && '),
  cwd: 'dev',
  url: `http://127.0.0.1:${port}`,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  timeout: 900_000,
};

export default defineConfig({
  outputDir: `test-results/${runId}`,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // PREVIEW_URL names a running preview, whose Metro needs the remaining cores.
  workers: process.env.PREVIEW_URL ? 1 : Math.max(2, Math.floor(availableParallelism() / 2)),
  webServer: process.env.PREVIEW_URL ? undefined : staticPreviewServer,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL ?? staticPreviewServer.url,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    permissions: ['camera', 'microphone'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.ts' },
    { name: 'bench', testDir: 'bench', testMatch: '*.preview.ts' },
  ],
});
