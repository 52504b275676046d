import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { listenOnPort } from '../../src/http/listenOnPort.js';

const runFile = promisify(execFile);

interface PostgresCluster {
  url: string;
  start: () => Promise<void>;
  /** Stops without a checkpoint, so that the next start needs crash recovery. */
  crash: () => Promise<void>;
  remove: () => Promise<void>;
}

/** Creates and starts a private cluster with the binaries that `pg_config` points to. */
export async function createPostgresCluster(): Promise<PostgresCluster> {
  const binaryDirectory = (await runFile('pg_config', ['--bindir'])).stdout.trim();
  const dataDirectory = join(tmpdir(), `bankstick-postgres-${randomUUID()}`);
  const options = { uid: await getUnprivilegedUid(), cwd: tmpdir() };
  const port = await findFreePort();
  const serverOptions = `-p ${port} -h 127.0.0.1 -k ''`;

  async function runTool(name: string, ...args: string[]): Promise<void> {
    await runFile(join(binaryDirectory, name), [...args, '--pgdata', dataDirectory], options);
  }
  const startCluster = (): Promise<void> =>
    runTool('pg_ctl', 'start', '-o', serverOptions, '--log', join(dataDirectory, 'server.log'));
  const crashCluster = (): Promise<void> => runTool('pg_ctl', 'stop', '--mode=immediate');

  await runTool('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await startCluster();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: startCluster,
    crash: crashCluster,
    remove: () => crashCluster().finally(() => rm(dataDirectory, { recursive: true })),
  };
}

/** PostgreSQL refuses to run as root. Returns undefined when the current user will do. */
async function getUnprivilegedUid(): Promise<number | undefined> {
  return process.getuid?.() === 0
    ? Number((await runFile('id', ['-u', 'nobody'])).stdout)
    : undefined;
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnPort(server, 0, '127.0.0.1');
  await once(server.close(), 'close');
  return port;
}
