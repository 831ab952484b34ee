import {
  createSignedInClient,
  type SignedInClient,
} from '../../../dev/apiClient';
import {
  startTestServer,
  type TestServer,
} from '../../../dev/goServer/testServer';
import { waitUntil } from '../../../dev/utils/waitUntil';
import { insertRecords } from '../../support/database';
import { countPendingChanges, createSyncedDevice } from '../../support/device';
import { buildReedRecord } from '../../support/records';
import {
  buildRecord,
  pullChanges,
  pushChanges,
} from '../contract/support/records';

import { interruptPush, sendPush } from './support/pushes';
import {
  AUDIO,
  downloadAudio,
  interruptUpload,
  pullRemotePath,
  pushRecording,
  uploadAudio,
} from './support/uploads';

let server: TestServer;
let client: SignedInClient;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  client = await createSignedInClient(server);
  await pushRecording(client);
});
afterAll(() => server.close());

describe('a server killed after its response', () => {
  it('keeps the pushed record', async () => {
    const reeds = [buildRecord('Reed')];
    await pushChanges(client, { reeds });

    await server.restart();

    expect((await pullChanges(client)).changes.reeds).toEqual(reeds);
  });

  it('keeps the uploaded audio', async () => {
    await uploadAudio(client);

    await server.restart();

    expect(await downloadAudio(client)).toBe(AUDIO);
  });
});

describe('a server killed during a push', () => {
  it('stores no part of the push', async () => {
    const expected = await pullChanges(client);

    await expect(
      interruptPush(server, () => sendPush(client), server.kill),
    ).rejects.toThrow('fetch failed');
    await server.start();

    expect(await pullChanges(client)).toEqual(expected);
  });

  it('receives the record from the app, without "Sync now"', async () => {
    const phone = await createSyncedDevice(server, client.profile.email);
    const reed = buildReedRecord();
    const saveReed = () => insertRecords(phone.database, { reeds: [reed] });

    await interruptPush(server, saveReed, server.kill);
    await server.start();

    await waitUntil(
      'the backup',
      async () => (await countPendingChanges(phone)) === 0,
    );
    const { changes } = await pullChanges(client);
    expect(changes.reeds).toMatchObject([{ id: reed.id }]);
  });
});

describe('a server killed during an upload', () => {
  const restartDuringUpload = async () => {
    await expect(
      interruptUpload(server, client, server.kill),
    ).rejects.toMatchObject({ code: 'ECONNRESET' });
    await server.start();
  };

  it('serves no partial file', async () => {
    await restartDuringUpload();

    expect(await downloadAudio(client)).toBe(404);
  });

  it('does not mark the recording as uploaded', async () => {
    await restartDuringUpload();

    expect(await pullRemotePath(client)).toBeNull();
  });

  it('keeps the audio of an earlier upload', async () => {
    await uploadAudio(client, 'earlier audio');

    await restartDuringUpload();

    expect(await downloadAudio(client)).toBe('earlier audio');
  });

  it('stores the repeated upload', async () => {
    await restartDuringUpload();

    await uploadAudio(client);

    expect(await downloadAudio(client)).toBe(AUDIO);
  });
});
