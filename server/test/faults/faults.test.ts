/** Two instances of the production entry point share one database and one photo directory. */
import { randomUUID } from 'node:crypto';
import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { startSmtpServer } from '../../dev/smtpServer.js';
import { DEFAULT_CODE_RATE_LIMITS } from '../../src/auth/codeRateLimiter.js';
import { expectError } from '../support/expectError.js';
import { listUserFiles, SMALL_JPEG } from '../support/photos.js';
import { buildRecord, buildTombstone, listIds } from '../support/recordBuilders.js';
import { createAccount, generateEmail, TestAccount } from '../support/testAccount.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { createPostgresCluster } from './postgresCluster.js';
import { BATCH_SIZE, PushLoad } from './pushLoad.js';
import { type ServerProcess, startServerProcess } from './serverProcess.js';

const discardMail = (): void => undefined;

const cluster = await createPostgresCluster();
const database = await createTestDatabase(cluster.url);
const photoDirectory = await mkdtemp(join(tmpdir(), 'bankstick-photos-'));
let smtpServer = await startSmtpServer(discardMail);

const environment = {
  DATABASE_URL: database.url,
  SMTP_URL: smtpServer.url,
  MAIL_FROM: 'sign-in@example.test',
  PHOTO_DIRECTORY: photoDirectory,
  WEATHER_API_URL: 'http://unused.invalid',
};

let firstInstance: ServerProcess;
/** One account, as seen through each instance. */
let firstClient: TestAccount;
let secondClient: TestAccount;

beforeEach(async () => {
  const instances = await Promise.all([
    startServerProcess(environment),
    startServerProcess(environment),
  ]);
  firstInstance = instances[0];
  firstClient = await createAccount({ url: firstInstance.url, pool: database.pool });
  secondClient = new TestAccount(instances[1].url, firstClient);
});

afterAll(async () => {
  await database.pool.end();
  await Promise.all([cluster.remove(), smtpServer.stop(), rm(photoDirectory, { recursive: true })]);
});

/** Runs `injectFault` while both instances are receiving pushes, and waits for further progress. */
async function runUnderLoad(injectFault: () => Promise<unknown>): Promise<PushLoad> {
  const load = new PushLoad([firstClient, secondClient]);
  await load.waitForProgress();
  await injectFault();
  await load.waitForProgress();
  await load.stop();
  return load;
}

async function listLostIds(load: PushLoad): Promise<string[]> {
  const storedIds = new Set(listIds(await secondClient.pullRecords()));
  return load.acknowledgedIds.filter((id) => !storedIds.has(id));
}

async function runWithoutDatabase<Result>(action: () => Promise<Result>): Promise<Result> {
  await cluster.crash();
  try {
    return await action();
  } finally {
    await cluster.start();
  }
}

async function runWithoutSmtp<Result>(action: () => Promise<Result>): Promise<Result> {
  await smtpServer.stop();
  try {
    return await action();
  } finally {
    smtpServer = await startSmtpServer(discardMail, smtpServer.port);
  }
}

/** Puts a regular file at the directory's path, because permissions do not restrict root. */
async function runWithoutPhotoDirectory<Result>(action: () => Promise<Result>): Promise<Result> {
  const movedPath = `${photoDirectory}.moved`;
  await rename(photoDirectory, movedPath);
  await writeFile(photoDirectory, '');
  try {
    return await action();
  } finally {
    await rm(photoDirectory);
    await rename(movedPath, photoDirectory);
  }
}

describe('when an instance is stopped in mid-push', () => {
  it('loses no acknowledged record to SIGKILL', async () => {
    const load = await runUnderLoad(() => firstInstance.kill('SIGKILL'));

    expect(await listLostIds(load)).toEqual([]);
  });

  it('stores no partial batch after SIGKILL', async () => {
    await runUnderLoad(() => firstInstance.kill('SIGKILL'));

    expect((await secondClient.pullRecords()).length % BATCH_SIZE).toBe(0);
  });

  it('acknowledges every stored record before it exits on SIGTERM', async () => {
    const load = await runUnderLoad(() => firstInstance.kill('SIGTERM'));

    expect(listIds(await secondClient.pullRecords())).toEqual(load.acknowledgedIds.toSorted());
  });
});

describe('when PostgreSQL crashes and restarts', () => {
  it('loses no acknowledged record', async () => {
    const load = await runUnderLoad(() => cluster.crash().then(cluster.start));

    expect(await listLostIds(load)).toEqual([]);
  });

  it('answers every failed push with database_unavailable', async () => {
    const load = await runUnderLoad(() => cluster.crash().then(cluster.start));

    expect([...load.failureCodes]).toEqual(['database_unavailable']);
  });

  it('fails the health check only during the outage', async () => {
    const response = await runWithoutDatabase(() => firstClient.api.get('/health'));

    expectError(response, 503, 'database_unavailable');
    await firstClient.api.get('/health').expect(200);
  });
});

describe('when SMTP is down', () => {
  it('answers a code request with mail_unavailable', async () => {
    const email = generateEmail();

    const response = await runWithoutSmtp(() => firstClient.api.post('/auth/code').send({ email }));

    expectError(response, 503, 'mail_unavailable');
  });

  it('sends a code afterwards, even if the retries reached the rate limit', async () => {
    const email = generateEmail();
    await runWithoutSmtp(async () => {
      for (let attempt = 0; attempt < DEFAULT_CODE_RATE_LIMITS.perEmail; attempt += 1) {
        await firstClient.api.post('/auth/code').send({ email });
      }
    });

    await firstClient.api.post('/auth/code').send({ email }).expect(204);
  });
});

describe('when the photo directory is unwritable', () => {
  it('refuses an upload only during the outage', async () => {
    const photoId = randomUUID();

    const response = await runWithoutPhotoDirectory(() =>
      firstClient.uploadPhoto(photoId, SMALL_JPEG),
    );

    expectError(response, 503, 'storage_unavailable');
    await firstClient.uploadPhoto(photoId, SMALL_JPEG).expect(200);
  });

  it(
    'accepts a deletion, and removes the file at the next maintenance',
    { timeout: 120_000 },
    async () => {
      const photo = buildRecord('photo');
      await firstClient.uploadPhoto(photo.id, SMALL_JPEG).expect(200);

      await runWithoutPhotoDirectory(() => firstClient.pushRecords([buildTombstone(photo)]));

      await expect
        .poll(() => listUserFiles(photoDirectory, firstClient.user.id), {
          timeout: 90_000,
          interval: 1000,
        })
        .toEqual([]);
    },
  );
});

it.each([
  ['SMTP', runWithoutSmtp],
  ['the photo directory', runWithoutPhotoDirectory],
])('keeps syncing without %s', async (_name, runDuringOutage) => {
  const load = new PushLoad([firstClient, secondClient]);

  await runDuringOutage(() => load.waitForProgress());

  expect([...load.failureCodes]).toEqual([]);
});
