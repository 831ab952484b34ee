import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { env } from 'node:process';

import { Client, escapeIdentifier, type QueryResult } from 'pg';

import { LOOPBACK_HOST } from '../utils/ports';

/** Debian's and Homebrew's. Only the socket needs no password on Debian. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

const getLocalDatabaseUrl = (): string => {
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  const parameters = new URLSearchParams({
    host: socketDirectory ?? LOOPBACK_HOST,
    user: userInfo().username,
  });
  return `postgres:///reedwell_development?${parameters}`;
};

export const getDevelopmentDatabaseUrl = (): string => {
  return env.DATABASE_URL || getLocalDatabaseUrl();
};

/** The URL of another database on the development database's server. */
export const getDatabaseUrl = (databaseName: string): string => {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
};

export const runQuery = async (
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<QueryResult> => {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
};

const escapeDatabaseName = (databaseUrl: string): string =>
  escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));

export const createDatabase = async (databaseUrl: string): Promise<void> => {
  await runQuery(
    getDatabaseUrl('postgres'),
    `CREATE DATABASE ${escapeDatabaseName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
};

export const dropDatabase = async (databaseUrl: string): Promise<void> => {
  await runQuery(
    getDatabaseUrl('postgres'),
    `DROP DATABASE ${escapeDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
};
