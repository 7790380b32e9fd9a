/** Starts and stops the small servers of the development set-up, on this computer only. */
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo, Server } from 'node:net';

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

/** Gives the port, which the system chooses when `port` is 0. */
export async function listen(server: Server, port: number): Promise<number> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

export async function serve(
  handle: RequestListener,
  port = 0,
): Promise<RunningServer> {
  const server = createServer(handle);
  return {
    url: `http://127.0.0.1:${await listen(server, port)}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
