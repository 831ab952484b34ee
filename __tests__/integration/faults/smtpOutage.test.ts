import { createApiClient, createUniqueEmail } from '../../../dev/apiClient';
import {
  startTestServer,
  type TestServer,
} from '../../../dev/goServer/testServer';
import { waitUntil } from '../../../dev/utils/waitUntil';

import { startSmtpProxy, type ServiceProxy } from './support/tcpProxy';

let server: TestServer;
let proxy: ServiceProxy;

beforeAll(async () => {
  server = await startTestServer();
  proxy = await startSmtpProxy(server.environment);
  await server.restart(proxy.overrides);
});
afterAll(() => Promise.all([server.close(), proxy.close()]));

it('mails a valid login code for a request made during an SMTP outage', async () => {
  const client = createApiClient(server.url);
  const email = createUniqueEmail();
  proxy.disconnect();
  await client.requestJson('POST', '/auth/request', { email });
  await waitUntil('a failed job', () => server.getLog().includes('job failed'));

  proxy.reconnect();

  const code = await server.takeLoginCode(email);
  expect(
    await client.requestJson('POST', '/auth/verify', { email, code }),
  ).toMatchObject({ profile: { email } });
});
