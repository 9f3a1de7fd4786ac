import { test as baseTest } from '@playwright/test';

import { startRealServer, type RunningServer } from '../../test/backupServer/startRealServer';

/** Adds `server`: the real Django server with an SMTP inbox, started once for each worker. */
export const test = baseTest.extend<object, { server: RunningServer }>({
  server: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await startRealServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
});
