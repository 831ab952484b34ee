import { createSignedInClient, type SignedInClient } from '../../dev/apiClient';
import {
  createFakeServer,
  type FakeServer,
} from '../../dev/fakeServer/createFakeServer';

let server: FakeServer;
let client: SignedInClient;

beforeEach(async () => {
  server = await createFakeServer();
  client = await createSignedInClient(server);
});
afterEach(() => server.close());

const getStatus = async (path = '/profile') =>
  (await client.sendRequest('GET', path)).status;

const getRefreshStatus = async () => {
  const { refresh, sendRequest } = client;
  return (await sendRequest('POST', '/auth/refresh', { refresh })).status;
};

it.each([401, 429, 500, 503] as const)(
  'returns %d until the fault is cleared',
  async status => {
    server.setFault({ status });
    expect([await getStatus(), await getStatus()]).toEqual([status, status]);

    server.clearFault();
    expect(await getStatus()).toBe(200);
  },
);

it('sends retryAfterSec with status 429', async () => {
  server.setFault({ status: 429, retryAfterSec: 90 });

  const response = await client.sendRequest('GET', '/profile');

  expect(response.headers.get('Retry-After')).toBe('90');
});

it('limits a fault to requestCount requests', async () => {
  server.setFault({ status: 500, requestCount: 1 });

  expect([await getStatus(), await getStatus()]).toEqual([500, 200]);
});

it('limits a fault to pathPrefix', async () => {
  server.setFault({ status: 500, pathPrefix: '/threads' });

  expect([await getStatus(), await getStatus('/threads')]).toEqual([200, 500]);
});

it('limits a fault to method', async () => {
  server.setFault({ status: 500, method: 'POST' });

  expect([await getStatus(), await getRefreshStatus()]).toEqual([200, 500]);
});

it('delays a response by delayMs', async () => {
  server.setFault({ delayMs: 600_000 });

  const request = fetch(`${server.url}/health`, {
    signal: AbortSignal.timeout(200),
  });

  await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
});

it('sets a fault over HTTP', async () => {
  await client.requestJson('PUT', '/dev/fault', { status: 503 });

  expect(await getStatus()).toBe(503);
});

it('clears a fault over HTTP', async () => {
  await client.requestJson('PUT', '/dev/fault', { status: 503 });

  await client.requestJson('DELETE', '/dev/fault');

  expect(await getStatus()).toBe(200);
});

it('refuses a fault with an unknown field', async () => {
  const response = await client.sendRequest('PUT', '/dev/fault', { delay: 5 });

  expect(response.status).toBe(400);
});

it('keeps the refresh token when access tokens expire', async () => {
  server.expireAccessTokens();

  expect([await getStatus(), await getRefreshStatus()]).toEqual([401, 200]);
});

it('refuses both tokens when auth sessions end', async () => {
  server.endAuthSessions();

  expect([await getStatus(), await getRefreshStatus()]).toEqual([401, 401]);
});
