import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves to the bound port. Port 0 selects a free one. */
export const bindPort = async (
  server: Server,
  port = 0,
  host = LOOPBACK_HOST,
): Promise<number> => {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
};

/** Binds and releases `port`. Rejects with the system error if it cannot. */
export const probePort = async (
  port: number,
  host = LOOPBACK_HOST,
): Promise<number> => {
  const server = createServer();
  const boundPort = await bindPort(server, port, host);
  await once(server.close(), 'close');
  return boundPort;
};

export const findFreePort = (): Promise<number> => probePort(0);
