import { once } from 'node:events';
import type { Server } from 'node:net';

/** Returns the bound port, which the operating system chooses when `port` is 0. */
export async function listenOnPort(server: Server, port: number, host?: string): Promise<number> {
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`server must listen on a TCP port, received address ${address}`);
  }
  return address.port;
}
