import {
  createApiClient,
  createSignedInClient,
  createUniqueEmail,
  type ApiClient,
  type SignedInClient,
} from '../../../dev/apiClient';
import type { ServerInstance } from '../../../dev/goServer/serverInstance';
import {
  startTestServer,
  type TestServer,
} from '../../../dev/goServer/testServer';
import { waitUntil } from '../../../dev/utils/waitUntil';
import { insertRecords } from '../../support/database';
import {
  countPendingChanges,
  createSyncedDevice,
  syncDevices,
} from '../../support/device';
import { buildReedRecord } from '../../support/records';
import { pullChanges } from '../contract/support/records';
import { parseError } from '../contract/support/responses';

import { collectEventTypes } from './support/events';
import { interruptPush, sendPush } from './support/pushes';
import { startPostgresProxy, type ServiceProxy } from './support/tcpProxy';
import {
  AUDIO,
  downloadAudio,
  interruptUpload,
  MEDIA_PATH,
  pushRecording,
} from './support/uploads';

let server: TestServer;
let directInstance: ServerInstance;
let proxy: ServiceProxy;
let client: SignedInClient;
/** The same account, on an instance that the outage does not affect. */
let directClient: ApiClient;

beforeAll(async () => {
  server = await startTestServer();
  directInstance = await server.startInstance();
  proxy = await startPostgresProxy(server.environment);
});
beforeEach(async () => {
  proxy.reconnect();
  await server.restart(proxy.overrides);
  client = await createSignedInClient(server);
  directClient = createApiClient(directInstance.url, client.token);
  await pushRecording(client);
});
afterAll(() => Promise.all([server.close(), proxy.close()]));

/** After a short outage, each pooled connection can fail one more request. */
const retryWhileUnavailable = (sendRequest: () => Promise<Response>) =>
  waitUntil(
    'a status other than 503',
    async () => (await sendRequest()).status !== 503,
  );

describe('when PostgreSQL is disconnected', () => {
  const disconnectDuringPush = () =>
    interruptPush(server, () => sendPush(client), proxy.disconnect);

  it('a push in progress gets 503', async () => {
    const response = await disconnectDuringPush();

    expect(await parseError(response)).toBe('503 service_unavailable');
  });

  it('no part of a push in progress is stored', async () => {
    const expected = await pullChanges(directClient);

    await disconnectDuringPush();

    expect(await pullChanges(directClient)).toEqual(expected);
  });

  it('an upload in progress gets 503', async () => {
    expect(await interruptUpload(server, client, proxy.disconnect)).toBe(503);
  });
});

describe('when PostgreSQL is reconnected', () => {
  it('the app backs up a record from the outage', async () => {
    const phone = await createSyncedDevice(server, client.profile.email);
    const reed = buildReedRecord();
    proxy.disconnect();
    await insertRecords(phone.database, { reeds: [reed] });
    await syncDevices(phone);
    expect(await countPendingChanges(phone)).toBe(1);

    proxy.reconnect();

    await waitUntil('the backup', async () => {
      await syncDevices(phone);
      return (await countPendingChanges(phone)) === 0;
    });
    const { changes } = await pullChanges(directClient);
    expect(changes.reeds).toMatchObject([{ id: reed.id }]);
  });

  it('an interrupted upload can be repeated', async () => {
    await interruptUpload(server, client, proxy.disconnect);

    proxy.reconnect();

    await retryWhileUnavailable(() =>
      client.sendRequest('PUT', MEDIA_PATH, new Blob([AUDIO])),
    );
    expect(await downloadAudio(directClient)).toBe(AUDIO);
  });

  it('a socket from before the outage receives events', async () => {
    const eventTypes = await collectEventTypes(server.url, client.token);
    proxy.disconnect();
    await sendPush(client);
    expect(eventTypes).not.toContain('records_changed');

    proxy.reconnect();

    await retryWhileUnavailable(() => sendPush(client));
    await waitUntil('the event', () => eventTypes.includes('records_changed'));
  });

  it('login codes are mailed', async () => {
    const email = createUniqueEmail();
    const requestCode = () =>
      client.sendRequest('POST', '/auth/request', { email });
    proxy.disconnect();
    await requestCode();

    proxy.reconnect();

    await retryWhileUnavailable(requestCode);
    expect(await server.takeLoginCode(email)).toMatch(/^\d{6}$/);
  });
});
