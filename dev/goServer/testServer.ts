import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createServerEnvironment,
  createServerHandle,
  type GoServerHandle,
  type ServerConfiguration,
} from './configuration';
import { buildExecutable, type ServerEnvironment } from './executable';
import { startMailSink } from './mailSink';
import { createDatabase, dropDatabase, getDatabaseUrl } from './postgres';
import { checkGo, checkRedis, throwPostgresError } from './prerequisites';
import { deleteRedisNamespace } from './redis';
import { createServerInstance, type ServerInstance } from './serverInstance';

export type TestServer = GoServerHandle &
  ServerInstance & {
    configuration: ServerConfiguration;
    /** Starts another process on the same database, Redis and media. */
    startInstance: (overrides?: ServerEnvironment) => Promise<ServerInstance>;
    /** Kills every instance, and deletes all of their data. */
    close: () => Promise<void>;
  };

/**
 * Starts the Go server on a free port, with its own database, Redis namespace,
 * media directory and mail sink. `overrides` apply to every instance.
 */
export const startTestServer = async (
  overrides?: ServerEnvironment,
): Promise<TestServer> => {
  await checkGo();
  await checkRedis();
  await buildExecutable();

  const namespace = `reedwell_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(namespace);
  const dataDirectory = path.join(tmpdir(), namespace);
  const codeDirectory = path.join(dataDirectory, 'codes');
  await createDatabase(databaseUrl).catch(throwPostgresError);
  const mailSink = await startMailSink(codeDirectory);
  const environment = {
    ...createServerEnvironment({
      databaseUrl,
      redisNamespace: namespace,
      dataDirectory,
      smtpPort: mailSink.port,
    }),
    // Every test client has the same IP address.
    LOGIN_CODES_PER_IP_PER_HOUR: '100000',
    ...overrides,
  };

  const instances: ServerInstance[] = [];

  const startInstance = async (
    instanceOverrides?: ServerEnvironment,
  ): Promise<ServerInstance> => {
    const instance = await createServerInstance({
      ...environment,
      ...instanceOverrides,
    });
    instances.push(instance);
    await instance.start();
    return instance;
  };

  const close = async (): Promise<void> => {
    await Promise.all(instances.map(instance => instance.kill()));
    await mailSink.close();
    await Promise.all([
      dropDatabase(databaseUrl),
      deleteRedisNamespace(namespace),
      rm(dataDirectory, { recursive: true, maxRetries: 3 }),
    ]);
  };

  try {
    const instance = await startInstance();
    const configuration = { url: instance.url, codeDirectory, environment };
    return {
      ...instance,
      ...createServerHandle(configuration),
      configuration,
      startInstance,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
};
