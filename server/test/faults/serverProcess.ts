import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { onTestFinished } from 'vitest';

const ENTRY_PATH = fileURLToPath(new URL('../../src/main.ts', import.meta.url));

export interface ServerProcess {
  url: string;
  /** Sends `signal` and waits for the process to exit. */
  kill: (signal: NodeJS.Signals) => Promise<void>;
}

/** Runs the production entry point in a child process until the current test ends. */
export async function startServerProcess(env: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', ENTRY_PATH], {
    env: { ...env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  async function killProcess(signal: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exit;
  }
  onTestFinished(() => killProcess('SIGKILL'));

  const [startupLogLine] = await once(createInterface(child.stdout), 'line');
  return { url: `http://127.0.0.1:${JSON.parse(startupLogLine).port}`, kill: killProcess };
}
