import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface, type Interface } from 'node:readline';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const LISTENING_LINE = /listening on (\S+)/;

export interface ServerProcess {
  apiUrl: string;
  /** Emits `line` for each line that the server writes to stdout. */
  output: Interface;
  stop: () => Promise<void>;
}

/** The server has already printed the cause to stderr. */
export class ServerStartError extends Error {}

/** Runs server/dev/main.ts with `environment` added, and resolves once it accepts requests. */
export function startServerProcess(environment: Record<string, string>): Promise<ServerProcess> {
  const childProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const output = createInterface(childProcess.stdout);
  const exitPromise = once(childProcess, 'exit');

  async function stopProcess(): Promise<void> {
    childProcess.kill();
    await exitPromise;
  }

  return new Promise((resolve, reject) => {
    output.on('line', (line) => {
      const apiUrl = LISTENING_LINE.exec(line)?.[1];
      if (apiUrl !== undefined) resolve({ apiUrl, output, stop: stopProcess });
    });
    childProcess.on('exit', (exitCode) => {
      reject(
        new ServerStartError(`server/dev/main.ts exited with code ${exitCode} before listening`),
      );
    });
  });
}
