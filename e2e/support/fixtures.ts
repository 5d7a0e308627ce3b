import {test as baseTest} from '@playwright/test';
import express from 'express';

import {exportBundle} from '@bhunadi/dev/scripts/exportBundle';
import {createTemporaryDatabase} from '@bhunadi/dev/server/databases';
import {spawnServer} from '@bhunadi/dev/server/serverProcess';
import {startHttpServer} from '@bhunadi/server/src/http/httpServer';

const BUNDLE_TIMEOUT_MS = 600_000;

export const test = baseTest.extend({
  /** The dev server process, on a temporary database. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern
    async ({}, provide) => {
      const database = await createTemporaryDatabase();
      const server = spawnServer(
        require.resolve('@bhunadi/dev/server/main.ts'),
        {DATABASE_URL: database.databaseUrl},
      );
      await provide({...server, url: await server.waitForUrl()});
      await server.stop();
      await database.drop();
    },
    {scope: 'worker'},
  ],

  previewUrl: [
    async ({server}, provide) => {
      const {outputDirectory, remove} = await exportBundle('dev', server.url, [
        '--platform',
        'web',
      ]);
      const fileServer = await startHttpServer(
        express().use(express.static(outputDirectory)),
        '127.0.0.1',
        0,
      );
      await provide(fileServer.url);
      await fileServer.close();
      await remove();
    },
    {scope: 'worker', timeout: BUNDLE_TIMEOUT_MS},
  ],
});
