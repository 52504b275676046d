import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import type { Logger } from 'pino';

import { createApp } from './app.js';
import type { Dependencies } from './dependencies.js';
import { listenOnPort } from './http/listenOnPort.js';
import { runMaintenance } from './maintenance.js';

const MAINTENANCE_INTERVAL_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Longer than the 60 s idle timeout of common reverse proxies, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Completes the requests in progress, then closes the listener and the connection pool. */
  stop: () => Promise<void>;
}

export async function startServer(
  port: number,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(dependencies),
  );
  const boundPort = await listenOnPort(httpServer, port);
  const maintenanceTimer = setInterval(
    () => void runMaintenance(dependencies),
    MAINTENANCE_INTERVAL_MS,
  );

  return {
    port: boundPort,
    stop: async () => {
      clearInterval(maintenanceTimer);
      await closeHttpServer(httpServer);
      await dependencies.pool.end();
    },
  };
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  // close() ends only the keep-alive connections that are idle when it is called.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 100);
  await once(httpServer.close(), 'close');
  clearTimeout(timeoutTimer);
  clearInterval(idleTimer);
}

/** Calls `stopServer` once on SIGINT or SIGTERM. npm forwards Ctrl-C, so a signal can repeat. */
export function stopOnSignal(stopServer: () => Promise<void>, logger: Logger): void {
  const firstSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  firstSignal.then(stopServer).then(
    () => logger.info('Server stopped'),
    (error: unknown) => {
      logger.error(error, 'Shutdown failed');
      process.exit(1);
    },
  );
}
