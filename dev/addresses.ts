import { LOOPBACK_HOST, probePort } from './utils/ports';

export const DEVELOPMENT_HOST = process.env.DEV_HOST || LOOPBACK_HOST;

export const PORTS = { api: 8080, metro: 8081, preview: 5173 };

export const API_URL = `http://${DEVELOPMENT_HOST}:${PORTS.api}`;

/** Throws one line that names the first port that cannot be bound. */
export const checkPorts = async (): Promise<void> => {
  for (const [name, port] of Object.entries(PORTS)) {
    await probePort(port, DEVELOPMENT_HOST).catch(
      ({ code }: NodeJS.ErrnoException) => {
        throw new Error(
          code === 'EADDRINUSE'
            ? `Port ${port} (${name}) is in use. Stop the process that \`lsof -i :${port}\` shows.`
            : `Cannot listen on ${DEVELOPMENT_HOST}:${port} (${code}). Set DEV_HOST to an IPv4 address of this computer.`,
        );
      },
    );
  }
};
