import { EventEmitter, once } from 'node:events';

import { expect, it } from 'vitest';

import { createAccount } from './support/testAccount.js';
import { startTestServer } from './support/testServer.js';

it('completes a request that is in progress when the server stops', async () => {
  const providerEvents = new EventEmitter();
  const server = await startTestServer({
    weatherProvider: {
      async fetchSeries() {
        providerEvents.emit('request');
        await once(providerEvents, 'resume');
        return { hours: [], credit: 'Test' };
      },
    },
  });
  const account = await createAccount(server);
  const shutdown = once(providerEvents, 'request').then(() => {
    setImmediate(() => providerEvents.emit('resume'));
    return server.stop();
  });

  const response = await account.api.get('/forecast?lat=52&lon=5');
  await shutdown;

  expect(response.status).toBe(200);
});
