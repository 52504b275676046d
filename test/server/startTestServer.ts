import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startServerProcess } from '../../dev/backend/startServerProcess';
import {
  DEFAULT_DATABASE_URL,
  queryCluster,
  replaceDatabaseName,
} from '../../server/dev/databases';

export interface TestServer {
  apiUrl: string;
  databaseUrl: string;
  photoDirectory: string;
  /** Stops the process, then removes its database and photo directory. */
  stop: () => Promise<void>;
}

/** Starts the server's dev entry on a free port, with a new database and photo directory. */
export async function startTestServer(): Promise<TestServer> {
  const databaseName = `bankstick_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    databaseName,
  );
  const photoDirectory = path.join(tmpdir(), databaseName);
  const serverProcess = await startServerProcess({
    DATABASE_URL: databaseUrl,
    PHOTO_DIRECTORY: photoDirectory,
    PORT: '0',
  });

  return {
    apiUrl: serverProcess.apiUrl,
    databaseUrl,
    photoDirectory,
    stop: async () => {
      await serverProcess.stop();
      await rm(photoDirectory, { recursive: true, force: true });
      await queryCluster(databaseUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
