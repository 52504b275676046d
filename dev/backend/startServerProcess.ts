import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const LISTENING_LINE = /listening on (\S+)/;

export interface ServerProcess {
  apiUrl: string;
  stop: () => Promise<void>;
}

/** The server has already printed the cause to stderr. */
export class ServerStartError extends Error {}

/** Runs server/dev/main.ts with `environment` added, and resolves once it accepts requests. */
export function startServerProcess(
  environment: Record<string, string>,
  onOutputLine?: (line: string) => void,
): Promise<ServerProcess> {
  const childProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(childProcess, 'exit');

  async function stopProcess(): Promise<void> {
    childProcess.kill();
    await exitPromise;
  }

  return new Promise((resolve, reject) => {
    createInterface(childProcess.stdout).on('line', (line) => {
      const apiUrl = LISTENING_LINE.exec(line)?.[1];
      if (apiUrl === undefined) onOutputLine?.(line);
      else resolve({ apiUrl, stop: stopProcess });
    });
    childProcess.on('exit', (exitCode) => {
      reject(
        new ServerStartError(`server/dev/main.ts exited with code ${exitCode} before listening`),
      );
    });
  });
}
