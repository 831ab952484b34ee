import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';

import {
  createSignedInClient,
  type SignedInClient,
} from '../../../dev/apiClient';
import {
  startTestServer,
  type TestServer,
} from '../../../dev/goServer/testServer';
import {
  buildRecord,
  pullChanges,
  pushChanges,
} from '../contract/support/records';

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

const getMovedDirectory = () => `${server.environment.MEDIA_DIRECTORY}.moved`;

/** Replaces the directory with a file, because root ignores permissions. */
const disableStorage = () => {
  renameSync(server.environment.MEDIA_DIRECTORY, getMovedDirectory());
  writeFileSync(server.environment.MEDIA_DIRECTORY, '');
};

const restoreStorage = () => {
  if (existsSync(getMovedDirectory())) {
    rmSync(server.environment.MEDIA_DIRECTORY);
    renameSync(getMovedDirectory(), server.environment.MEDIA_DIRECTORY);
  }
};

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  restoreStorage();
  client = await createSignedInClient(server);
  await pushRecording(client);
});
afterAll(() => server.close());

describe('when media storage becomes unwritable', () => {
  it('an upload in progress is not acknowledged', async () => {
    expect(await interruptUpload(server, client, disableStorage)).toBe(500);
  });

  it('the recording of an upload in progress is not marked as uploaded', async () => {
    await interruptUpload(server, client, disableStorage);

    expect(await pullRemotePath(client)).toBeNull();
  });

  it('records still sync', async () => {
    const reeds = [buildRecord('Reed')];
    disableStorage();

    await pushChanges(client, { reeds });

    expect((await pullChanges(client)).changes.reeds).toEqual(reeds);
  });

  it('an account is not deleted without its audio', async () => {
    await uploadAudio(client);
    disableStorage();

    const response = await client.sendRequest('DELETE', '/account');

    expect(response.status).toBe(500);
    expect(await client.requestJson('GET', '/profile')).toEqual(client.profile);
  });
});

describe('when media storage is writable again', () => {
  const failUpload = async () => {
    disableStorage();
    await expect(uploadAudio(client)).rejects.toThrow('returned 500');
  };

  it('a failed upload can be repeated', async () => {
    await failUpload();

    restoreStorage();

    await uploadAudio(client);
    expect(await downloadAudio(client)).toBe(AUDIO);
  });

  it('the audio of an earlier upload is intact', async () => {
    await uploadAudio(client, 'earlier audio');
    await failUpload();

    restoreStorage();

    expect(await downloadAudio(client)).toBe('earlier audio');
  });
});
