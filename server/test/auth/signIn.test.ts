import type { Test } from 'supertest';
import { afterAll, describe, expect, it, vi } from 'vitest';

import { expectError } from '../support/expectError.js';
import { createAccount, generateEmail } from '../support/testAccount.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
afterAll(server.stop);

/** Requests a code and returns it as read from the mail. */
async function receiveCode(email: string): Promise<string> {
  await server.api.post('/auth/code').send({ email }).expect(204);
  return server.mails.at(-1)?.text.match(/\d{6}/)?.[0] ?? '';
}

function submitCode(email: string, code: string): Test {
  return server.api.post('/auth/verify').send({ email, code });
}

function submitCodeRepeatedly(count: number, email: string, code: string): Test[] {
  return Array.from({ length: count }, () => submitCode(email, code));
}

function getIncorrectCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

describe('POST /auth/code', () => {
  it('mails the code to the trimmed, lower-cased address', async () => {
    await receiveCode('  Angler@Example.test ');

    expect(server.mails.at(-1)?.recipient).toBe('angler@example.test');
  });

  it.each([
    [undefined, 'Your Bankstick sign-in code'],
    ['de', 'Dein Anmeldecode für Bankstick'],
    ['fr', 'Votre code de connexion Bankstick'],
    ['nl', 'Je inlogcode voor Bankstick'],
    ['pl', 'Twój kod logowania do Bankstick'],
    ['ro', 'Codul tău de conectare la Bankstick'],
  ])('writes the mail in locale %s', async (locale, expectedSubject) => {
    await server.api.post('/auth/code').send({ email: generateEmail(), locale });

    expect(server.mails.at(-1)?.subject).toBe(expectedSubject);
  });

  it('does not reveal whether an address has an account', async () => {
    const { user } = await createAccount(server);

    const known = await server.api.post('/auth/code').send({ email: user.email });
    const unknown = await server.api.post('/auth/code').send({ email: generateEmail() });

    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  it('logs an SMTP refusal without the address', async () => {
    const email = generateEmail();
    const refusal = new Error(`550 <${email}>: mailbox unavailable`);
    vi.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValueOnce(refusal);

    await server.api.post('/auth/code').send({ email }).expect(503);

    expect(server.logLines.join()).toContain('mailbox unavailable');
    expect(server.logLines.join()).not.toContain(email);
  });

  it.each(['angler', 'a@example.test, b@example.test', 'a@example.test\r\nBcc: b@example.test', 7])(
    'rejects the address %j',
    async (email) => {
      const response = await server.api.post('/auth/code').send({ email });

      expectError(response, 400, 'invalid_request', 'email');
    },
  );
});

describe('POST /auth/verify', () => {
  it('returns a token that authenticates requests', async () => {
    const email = generateEmail();

    const { body } = await submitCode(email, await receiveCode(email));

    await server.api.get('/sync/pull?since=0').auth(body.token, { type: 'bearer' }).expect(200);
  });

  it('returns the same user for every spelling of an address', async () => {
    const { user } = await createAccount(server);

    const { body } = await submitCode(
      ` ${user.email.toUpperCase()}`,
      await receiveCode(user.email),
    );

    expect(body.user).toEqual(user);
  });

  it('rejects an incorrect code', async () => {
    const email = generateEmail();
    const code = await receiveCode(email);

    expectError(await submitCode(email, getIncorrectCode(code)), 400, 'code_incorrect');
  });

  it('rejects a code after 10 minutes', async () => {
    const email = generateEmail();
    const code = await receiveCode(email);
    await server.pool.query(`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 min'`);

    expectError(await submitCode(email, code), 400, 'code_expired');
  });

  it('rejects a code that a newer one has replaced', async () => {
    const email = generateEmail();
    const firstCode = await receiveCode(email);
    await receiveCode(email);

    expectError(await submitCode(email, firstCode), 400, 'code_incorrect');
  });

  it('accepts a code once among parallel requests', async () => {
    const email = generateEmail();
    const code = await receiveCode(email);

    const responses = await Promise.all(submitCodeRepeatedly(5, email, code));

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const email = generateEmail();
    const code = await receiveCode(email);
    await Promise.all(submitCodeRepeatedly(4, email, getIncorrectCode(code)));

    await submitCode(email, code).expect(200);
  });

  it('rejects the correct code on the sixth attempt', async () => {
    const email = generateEmail();
    const code = await receiveCode(email);
    await Promise.all(submitCodeRepeatedly(5, email, getIncorrectCode(code)));

    expectError(await submitCode(email, code), 400, 'code_exhausted');
  });

  it('gives 30 parallel guesses five attempts', async () => {
    const email = generateEmail();
    const code = await receiveCode(email);

    const responses = await Promise.all(submitCodeRepeatedly(30, email, getIncorrectCode(code)));

    expect(responses.filter(({ body }) => body.error.code !== 'code_exhausted')).toHaveLength(5);
  });

  it('accepts a new code after the previous one was exhausted', async () => {
    const email = generateEmail();
    await Promise.all(submitCodeRepeatedly(6, email, getIncorrectCode(await receiveCode(email))));

    await submitCode(email, await receiveCode(email)).expect(200);
  });

  it('logs neither the code nor the token', async () => {
    const email = generateEmail();
    const code = await receiveCode(email);
    const { token } = (await submitCode(email, code)).body;

    await server.api.post('/auth/sign-out').auth(token, { type: 'bearer' });

    expect(server.logLines.join()).toContain('/auth/verify');
    expect(server.logLines.join()).not.toMatch(new RegExp(`${code}|${token}`));
  });
});
