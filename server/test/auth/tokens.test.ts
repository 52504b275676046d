import { afterAll, describe, expect, it } from 'vitest';

import { expectError } from '../support/expectError.js';
import { createAccount } from '../support/testAccount.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
afterAll(server.stop);

describe('Bearer tokens', () => {
  it.each([
    ['post', '/sync/push'],
    ['get', '/sync/pull'],
    ['post', '/photos'],
    ['get', '/photos/key'],
    ['get', '/weather'],
    ['get', '/forecast'],
    ['delete', '/account'],
    ['post', '/auth/sign-out'],
  ] as const)('are required by %s %s', async (method, path) => {
    expectError(await server.api[method](path), 401, 'unauthorized');
  });

  it('are stored only as a hash', async () => {
    const { token } = await createAccount(server);

    const { rowCount } = await server.pool.query(
      'SELECT 1 FROM auth_tokens WHERE token_hash = sha256($1)',
      [Buffer.from(token)],
    );

    expect(rowCount).toBe(1);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes the token', async () => {
    const account = await createAccount(server);

    await account.api.post('/auth/sign-out').expect(204);

    expectError(await account.api.get('/sync/pull?since=0'), 401, 'unauthorized');
  });

  it('keeps other devices signed in', async () => {
    const phone = await createAccount(server);
    const tablet = await createAccount(server, phone.user.email);

    await phone.api.post('/auth/sign-out');

    await tablet.api.get('/sync/pull?since=0').expect(200);
  });

  it('succeeds when repeated', async () => {
    const account = await createAccount(server);
    await account.api.post('/auth/sign-out');

    await account.api.post('/auth/sign-out').expect(204);
  });
});
