import { randomUUID } from 'node:crypto';

import type { Pool } from 'pg';
import supertest from 'supertest';

import { replaceCode } from '../../src/auth/queries.js';
import type { VerifyResponse } from '../../src/auth/schemas.js';
import { generateRandomCode, hashCode } from '../../src/auth/secrets.js';
import { verifyCode } from '../../src/auth/signIn.js';
import type { SyncRecord } from '../../src/sync/recordSchema.js';
import {
  type PullResponse,
  pullResponseSchema,
  pushResponseSchema,
  type PushResult,
} from '../../src/sync/schemas.js';

/** A signed-in client. It checks sync responses against the published schemas. */
export class TestAccount {
  readonly api: supertest.Agent;
  readonly token: string;
  readonly user: VerifyResponse['user'];

  constructor(serverUrl: string, { token, user }: VerifyResponse) {
    this.api = supertest.agent(serverUrl).auth(token, { type: 'bearer' });
    this.token = token;
    this.user = user;
  }

  async pushRecords(records: unknown[]): Promise<PushResult[]> {
    const response = await this.api.post('/sync/push').send({ records }).expect(200);
    return pushResponseSchema.parse(response.body).results;
  }

  async pullPage(since = '0'): Promise<PullResponse> {
    const response = await this.api.get('/sync/pull').query({ since }).expect(200);
    pullResponseSchema.parse(response.body);
    // The parsed copy would hide a missing nullable field behind its default.
    return response.body;
  }

  async pullRecords(since = '0'): Promise<SyncRecord[]> {
    const { records, cursor, hasMore } = await this.pullPage(since);
    return hasMore ? [...records, ...(await this.pullRecords(cursor))] : records;
  }

  uploadPhoto(photoId: string, content: Buffer): supertest.Test {
    return this.api.post('/photos').field('photoId', photoId).attach('photo', content, 'photo.jpg');
  }
}

export function generateEmail(): string {
  return `${randomUUID()}@example.test`;
}

/** Signs in without the mail round trip, which the tests under auth/ cover. */
export async function createAccount(
  server: { url: string; pool: Pool },
  email = generateEmail(),
): Promise<TestAccount> {
  const code = generateRandomCode();
  await replaceCode(server.pool, email, hashCode(email, code));
  return new TestAccount(server.url, await verifyCode(server.pool, { email, code }));
}
