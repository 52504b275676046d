import getPort from 'get-port';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

const BROWSER_PROJECT_DIRECTORY = path.join(__dirname, '../../dev/browser');

interface AppServer {
  appUrl: string;
  /** Stops serving, then removes the export. */
  stop: () => Promise<void>;
}

async function exportBrowserApp(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
    {
      cwd: BROWSER_PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/** Exports dev/browser and serves it on a free port, with index.html for every route. */
export async function startAppServer(): Promise<AppServer> {
  const outputDirectory = path.join(BROWSER_PROJECT_DIRECTORY, 'dist', String(process.pid));
  await exportBrowserApp(outputDirectory);

  const port = await getPort();
  const server = createServer(sirv(outputDirectory, { single: true, etag: true }));
  await once(server.listen(port, 'localhost'), 'listening');

  return {
    appUrl: `http://localhost:${port}`,
    stop: async () => {
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
