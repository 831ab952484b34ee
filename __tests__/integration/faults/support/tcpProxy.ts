import { once } from 'node:events';
import {
  connect,
  createServer,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import { pipeline } from 'node:stream';

import { Client } from 'pg';

import type { ServerEnvironment } from '../../../../dev/goServer/executable';
import { bindPort, LOOPBACK_HOST } from '../../../../dev/utils/ports';

const DEFAULT_REDIS_PORT = 6379;

type TcpProxy = {
  port: number;
  /** Closes every connection, and each new one until `reconnect`. */
  disconnect: () => void;
  reconnect: () => void;
  close: () => Promise<void>;
};

/** A server that starts with `overrides` connects through the proxy. */
export type ServiceProxy = TcpProxy & { overrides: ServerEnvironment };

const startTcpProxy = async (target: NetConnectOpts): Promise<TcpProxy> => {
  const sockets = new Set<Socket>();
  let isConnected = true;

  // It listens during an outage too, so that no other process takes its port.
  const server = createServer({ noDelay: true }, socket => {
    if (!isConnected) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });

  const disconnect = () => {
    isConnected = false;
    sockets.forEach(socket => socket.destroy());
  };

  return {
    port: await bindPort(server),
    disconnect,
    reconnect: () => {
      isConnected = true;
    },
    close: async () => {
      disconnect();
      await once(server.close(), 'close');
    },
  };
};

export const startPostgresProxy = async ({
  DATABASE_URL,
}: ServerEnvironment): Promise<ServiceProxy> => {
  const { host, port } = new Client(DATABASE_URL);
  const isSocketDirectory = host.startsWith('/');
  const proxy = await startTcpProxy(
    isSocketDirectory ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(DATABASE_URL);
  url.searchParams.set('host', LOOPBACK_HOST);
  url.searchParams.set('port', String(proxy.port));
  return { ...proxy, overrides: { DATABASE_URL: url.href } };
};

export const startRedisProxy = async ({
  REDIS_URL,
}: ServerEnvironment): Promise<ServiceProxy> => {
  const url = new URL(REDIS_URL);
  const proxy = await startTcpProxy({
    host: url.hostname,
    port: Number(url.port) || DEFAULT_REDIS_PORT,
  });
  url.host = `${LOOPBACK_HOST}:${proxy.port}`;
  return { ...proxy, overrides: { REDIS_URL: url.href } };
};

export const startSmtpProxy = async ({
  SMTP_HOST,
  SMTP_PORT,
}: ServerEnvironment): Promise<ServiceProxy> => {
  const proxy = await startTcpProxy({
    host: SMTP_HOST,
    port: Number(SMTP_PORT),
  });
  return { ...proxy, overrides: { SMTP_PORT: String(proxy.port) } };
};
