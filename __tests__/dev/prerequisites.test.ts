import {
  checkRedis,
  throwPostgresError,
} from '../../dev/goServer/prerequisites';
import { findFreePort, LOOPBACK_HOST } from '../../dev/utils/ports';

const setEnvironment = (variables: Record<string, string>) =>
  jest.replaceProperty(process, 'env', { ...process.env, ...variables });

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ECONNREFUSED', 'Start it, or set DATABASE_URL'],
  ['28000', 'createuser --createdb'],
  ['42501', 'ALTER ROLE'],
])('answers the PostgreSQL error %s with "%s"', (code, expected) => {
  setEnvironment({ DATABASE_URL: '' });
  const error = Object.assign(new Error(), { code });

  expect(() => throwPostgresError(error)).toThrow(expected);
});

it('names REDIS_URL and its port when Redis is unreachable', async () => {
  const address = `${LOOPBACK_HOST}:${await findFreePort()}`;
  setEnvironment({ REDIS_URL: `redis://${address}` });

  await expect(checkRedis()).rejects.toThrow(
    `${address}). Start it, or set REDIS_URL.`,
  );
});
