import path from 'node:path';

import { API_URL, DEVELOPMENT_HOST, PORTS } from '../addresses';
import type { ServerHandle } from '../apiClient';
import { BUILD_DIRECTORY } from '../utils/paths';

import { createServerEnvironment, createServerHandle } from './configuration';
import { buildExecutable, type ServerEnvironment } from './executable';
import { clearLoginCodes, startMailSink } from './mailSink';
import {
  createDatabase,
  getDevelopmentDatabaseUrl,
  runQuery,
} from './postgres';
import { checkGo, checkRedis, throwPostgresError } from './prerequisites';
import { isServerReachable } from './serverInstance';

const DATA_DIRECTORY = path.join(BUILD_DIRECTORY, 'development');
const CODE_DIRECTORY = path.join(DATA_DIRECTORY, 'codes');

/** The SQLSTATE of a connection to a database that does not exist. */
const INVALID_CATALOG_NAME = '3D000';

const createDevelopmentEnvironment = (smtpPort: number): ServerEnvironment => ({
  ...createServerEnvironment({
    databaseUrl: getDevelopmentDatabaseUrl(),
    redisNamespace: 'reedwell_development',
    dataDirectory: DATA_DIRECTORY,
    smtpPort,
  }),
  HTTP_ADDRESS: `${DEVELOPMENT_HOST}:${PORTS.api}`,
});

const createDatabaseIfMissing = async (databaseUrl: string): Promise<void> => {
  await runQuery(databaseUrl, 'SELECT 1').catch(error => {
    if (error.code !== INVALID_CATALOG_NAME) {
      throw error;
    }
    return createDatabase(databaseUrl);
  });
};

/** Prepares everything that `serve` needs, and resolves to its environment. */
export const prepareDevelopmentServer = async (
  onLoginCode: (email: string, code: string) => void,
): Promise<ServerEnvironment> => {
  await checkGo();
  await createDatabaseIfMissing(getDevelopmentDatabaseUrl()).catch(
    throwPostgresError,
  );
  await checkRedis();

  console.log('Building the server. The first build takes a minute or two.');
  await buildExecutable();
  const mailSink = await startMailSink(CODE_DIRECTORY, onLoginCode);
  return createDevelopmentEnvironment(mailSink.port);
};

/** Connects to the server that `npm run dev` runs in another terminal. */
export const connectToDevelopmentServer = async (): Promise<ServerHandle> => {
  if (!(await isServerReachable(API_URL))) {
    throw new Error(`No server at ${API_URL}. Start \`npm run dev\` first.`);
  }
  // Codes that a developer read from the terminal were never taken.
  await clearLoginCodes(CODE_DIRECTORY);
  return createServerHandle({
    url: API_URL,
    codeDirectory: CODE_DIRECTORY,
    environment: { DATABASE_URL: getDevelopmentDatabaseUrl() },
  });
};
