import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { findFreePort, LOOPBACK_HOST } from '../utils/ports';
import { waitUntil } from '../utils/waitUntil';

import { EXECUTABLE_PATH, type ServerEnvironment } from './executable';

/** One `serve` process, which keeps its port across restarts. */
export type ServerInstance = {
  url: string;
  /** Resolves once the process answers HTTP. `overrides` last until `kill`. */
  start: (overrides?: ServerEnvironment) => Promise<void>;
  /** Resolves once the process has exited. The default signal is SIGKILL. */
  kill: (signal?: NodeJS.Signals) => Promise<void>;
  /** `kill`, then `start`. */
  restart: (overrides?: ServerEnvironment) => Promise<void>;
  getProcessId: () => number | undefined;
  /** Standard output and error of every run so far. */
  getLog: () => string;
};

export const isServerReachable = (url: string): Promise<boolean> =>
  fetch(`${url}/health`, { signal: AbortSignal.timeout(5000) }).then(
    () => true,
    () => false,
  );

const isRunning = (child: ChildProcess): boolean =>
  child.exitCode === null && child.signalCode === null;

export const createServerInstance = async (
  environment: ServerEnvironment,
): Promise<ServerInstance> => {
  const address = `${LOOPBACK_HOST}:${await findFreePort()}`;
  const url = `http://${address}`;
  let currentChild: ChildProcess | undefined;
  let log = '';

  const start = async (overrides?: ServerEnvironment): Promise<void> => {
    const child = spawn(EXECUTABLE_PATH, ['serve'], {
      env: {
        ...process.env,
        ...environment,
        ...overrides,
        HTTP_ADDRESS: address,
      },
    });
    currentChild = child;
    child.stdout.on('data', chunk => (log += chunk));
    child.stderr.on('data', chunk => (log += chunk));
    child.on('close', (code, signal) => (log += `Exited: ${signal ?? code}\n`));
    await once(child, 'spawn');

    await waitUntil(`the server at ${url}`, () => {
      if (!isRunning(child)) {
        throw new Error(`The server exited during start-up:\n${log}`);
      }
      return isServerReachable(url);
    });
  };

  const kill = async (signal: NodeJS.Signals = 'SIGKILL'): Promise<void> => {
    if (currentChild && isRunning(currentChild)) {
      currentChild.kill(signal);
      await once(currentChild, 'close');
    }
  };

  return {
    url,
    start,
    kill,
    restart: async overrides => {
      await kill();
      await start(overrides);
    },
    getProcessId: () => currentChild?.pid,
    getLog: () => log,
  };
};
