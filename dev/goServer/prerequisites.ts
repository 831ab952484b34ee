import { userInfo } from 'node:os';
import { env } from 'node:process';

import which from 'which';

import { connectToRedis } from './redis';

/** A system error or a PostgreSQL error, whose `code` is its SQLSTATE. */
type CodedError = Error & { code?: string };

const INVALID_AUTHORIZATION = '28000';
const INSUFFICIENT_PRIVILEGE = '42501';

// A refused connection to a host with several addresses has no message.
const describeError = (error: CodedError): string | undefined =>
  error.message || error.code;

const getPostgresRemedy = ({ code }: CodedError): string => {
  const { username } = userInfo();
  if (env.DATABASE_URL) {
    return 'Start it, or correct DATABASE_URL';
  }
  switch (code) {
    case INVALID_AUTHORIZATION:
      return `Run \`sudo -u postgres createuser --createdb ${username}\`, or set DATABASE_URL`;
    case INSUFFICIENT_PRIVILEGE:
      return `Run \`sudo -u postgres psql -c 'ALTER ROLE "${username}" CREATEDB'\`, or set DATABASE_URL`;
    default:
      return 'Start it, or set DATABASE_URL';
  }
};

/** Rethrows `error` as one line that says what to do. */
export const throwPostgresError = (error: CodedError): never => {
  throw new Error(
    `Cannot use PostgreSQL (${describeError(error)}). ${getPostgresRemedy(error)}.`,
  );
};

export const checkRedis = async (): Promise<void> => {
  const redis = await connectToRedis().catch((error: CodedError) => {
    throw new Error(
      `Cannot use Redis (${describeError(error)}). Start it, or set REDIS_URL.`,
    );
  });
  await redis.quit();
};

export const checkGo = async (): Promise<void> => {
  if (!(await which('go', { nothrow: true }))) {
    throw new Error(
      'Cannot find Go. Install it and add `go` to PATH, or use `npm run dev:fake`.',
    );
  }
};
