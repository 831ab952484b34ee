import { existsSync } from 'node:fs';

import { createApiClient, createSignedInClient } from '../../dev/apiClient';
import { runQuery } from '../../dev/goServer/postgres';
import { connectToRedis } from '../../dev/goServer/redis';
import { isServerReachable } from '../../dev/goServer/serverInstance';
import {
  startTestServer,
  type TestServer,
} from '../../dev/goServer/testServer';

describe('a running test server', () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  it('keeps its address and data across a restart', async () => {
    const client = await createSignedInClient(server);

    await server.kill();
    expect(await isServerReachable(server.url)).toBe(false);
    await server.start();

    expect(await client.requestJson('GET', '/profile')).toEqual(client.profile);
  });

  it('shares its data with a second instance', async () => {
    const { token, profile } = await createSignedInClient(server);

    const { url } = await server.startInstance();

    const client = createApiClient(url, token);
    expect(await client.requestJson('GET', '/profile')).toEqual(profile);
  });
});

it('deletes its database, Redis keys and files on close', async () => {
  const server = await startTestServer();
  const { DATABASE_URL, MEDIA_DIRECTORY, REDIS_NAMESPACE } = server.environment;

  await createSignedInClient(server).finally(server.close);

  const redis = await connectToRedis();
  const keys = await redis.keys(`*${REDIS_NAMESPACE}*`);
  await redis.quit();
  expect(keys).toEqual([]);
  expect(existsSync(MEDIA_DIRECTORY)).toBe(false);
  await expect(runQuery(DATABASE_URL, 'SELECT 1')).rejects.toMatchObject({
    code: '3D000',
  });
});

it("reports the server's output when it cannot start", async () => {
  await expect(startTestServer({ JWT_SECRET: 'short' })).rejects.toThrow(
    'JWT_SECRET',
  );
});
