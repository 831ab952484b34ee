import type { Health } from '@api/generated/types.gen';

import {
  createApiClient,
  createSignedInClient,
  type ApiClient,
  type SignedInClient,
} from '../../../dev/apiClient';
import type { ServerInstance } from '../../../dev/goServer/serverInstance';
import {
  startTestServer,
  type TestServer,
} from '../../../dev/goServer/testServer';
import { waitUntil } from '../../../dev/utils/waitUntil';
import { createSyncedDevice, fetchReedLabels } from '../../support/device';
import {
  buildRecord,
  pullChanges,
  pushChanges,
} from '../contract/support/records';

import { collectEventTypes } from './support/events';
import { sendPush } from './support/pushes';
import { startRedisProxy, type ServiceProxy } from './support/tcpProxy';
import {
  AUDIO,
  deleteRecording,
  downloadAudio,
  listAccountFiles,
  pushRecording,
  uploadAudio,
} from './support/uploads';

let server: TestServer;
let secondInstance: ServerInstance;
let proxy: ServiceProxy;
let client: SignedInClient;
/** The same account, on `secondInstance`. */
let secondClient: ApiClient;

beforeAll(async () => {
  server = await startTestServer();
  secondInstance = await server.startInstance();
  proxy = await startRedisProxy(server.environment);
});
beforeEach(async () => {
  proxy.reconnect();
  await server.restart(proxy.overrides);
  await secondInstance.restart(proxy.overrides);
  client = await createSignedInClient(server);
  secondClient = createApiClient(secondInstance.url, client.token);
  await pushRecording(client);
});
afterAll(() => Promise.all([server.close(), proxy.close()]));

describe('while Redis is disconnected', () => {
  it('records sync across instances', async () => {
    const reeds = [buildRecord('Reed')];
    proxy.disconnect();

    await pushChanges(client, { reeds });

    expect((await pullChanges(secondClient)).changes.reeds).toEqual(reeds);
  });

  it('audio is stored and served', async () => {
    proxy.disconnect();

    await uploadAudio(client);

    expect(await downloadAudio(secondClient)).toBe(AUDIO);
  });
});

describe('when Redis is reconnected', () => {
  it('the app fetches a record whose event was lost', async () => {
    const tablet = await createSyncedDevice(server, client.profile.email);
    proxy.disconnect();
    await pushChanges(secondClient, {
      reeds: [buildRecord('Reed', { label: 'From the outage' })],
    });

    proxy.reconnect();

    await waitUntil(
      'the reed',
      async () => (await fetchReedLabels(tablet)).length > 0,
    );
    expect(await fetchReedLabels(tablet)).toEqual(['From the outage']);
  });

  it('events cross instances again', async () => {
    const eventTypes = await collectEventTypes(server.url, client.token);
    proxy.disconnect();

    proxy.reconnect();

    // Pub/sub drops the events that precede the new subscription.
    await waitUntil('the event of a push', async () => {
      expect((await sendPush(secondClient)).status).toBe(200);
      return eventTypes.includes('records_changed');
    });
  });

  it('sign-in works again', async () => {
    const signIn = () =>
      createSignedInClient(server, { email: client.profile.email });
    proxy.disconnect();
    await expect(signIn()).rejects.toThrow('returned 503');

    proxy.reconnect();

    await waitUntil('the health status "ok"', async () => {
      const { status } = await client.requestJson<Health>('GET', '/health');
      return status === 'ok';
    });
    expect((await signIn()).profile).toEqual(client.profile);
  });

  it('a server that started during the outage removes deleted audio', async () => {
    await uploadAudio(client);
    proxy.disconnect();
    await deleteRecording(client);
    await server.restart({ ...proxy.overrides, CLEANUP_INTERVAL: '1s' });
    expect(listAccountFiles(server, client)).toHaveLength(1);

    proxy.reconnect();

    await waitUntil(
      'the removal of the file',
      () => listAccountFiles(server, client).length === 0,
    );
  });
});
