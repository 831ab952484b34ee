import {
  startTestServer,
  type TestServer,
} from '../../../dev/goServer/testServer';

import {
  createDevicesByAccount,
  findSyncDiscrepancies,
} from './support/syncLoad';

jest.setTimeout(240_000);

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it('gives each of 200 accounts exactly its own records across two instances', async () => {
  const devicesByAccount = await createDevicesByAccount(server, 200);

  await Promise.all(
    devicesByAccount.flat().map(device => device.syncNewSession()),
  );

  expect(await findSyncDiscrepancies(devicesByAccount)).toEqual({
    missingIds: [],
    unexpectedIds: [],
  });
});
