import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';

import difference from 'lodash/difference';

import type { ApiClient, SignedInClient } from '../../../../dev/apiClient';
import type { TestServer } from '../../../../dev/goServer/testServer';
import { waitUntil } from '../../../../dev/utils/waitUntil';
import {
  buildRecord,
  pullChanges,
  pushChanges,
} from '../../contract/support/records';

export const AUDIO = '0123456789';

/** Accounts do not share records, so every test can use the same id. */
const recording = buildRecord('Recording');

export const MEDIA_PATH = `/media/${recording.id}`;

export const pushRecording = (client: ApiClient) =>
  pushChanges(client, { recordings: [recording] });

export const deleteRecording = (client: ApiClient) =>
  pushChanges(client, {
    recordings: [
      { ...recording, deleted: true, updatedAt: '2030-01-01T00:00:00.000Z' },
    ],
  });

export const pullRemotePath = async (client: ApiClient) =>
  (await pullChanges(client)).changes.recordings[0].remotePath;

/** Rejects, naming the status, unless the server acknowledges the upload. */
export const uploadAudio = (client: ApiClient, audio = AUDIO) =>
  client.requestJson('PUT', MEDIA_PATH, new Blob([audio]));

/** Resolves to the audio, or to the status of an error. */
export const downloadAudio = async (client: ApiClient) => {
  const response = await client.sendRequest('GET', MEDIA_PATH);
  return response.ok ? response.text() : response.status;
};

const listFiles = (server: TestServer, subdirectory: string) => {
  const directory = path.join(server.environment.MEDIA_DIRECTORY, subdirectory);
  return readdirSync(directory).map(name => path.join(directory, name));
};

export const listAccountFiles = (server: TestServer, owner: SignedInClient) =>
  listFiles(server, `accounts/${owner.profile.id}`);

/**
 * Uploads `AUDIO`, and calls `causeFault` once the first half is on the server's
 * disk. Resolves to the status, and rejects if the connection fails.
 */
export const interruptUpload = async (
  server: TestServer,
  { token }: SignedInClient,
  causeFault: () => void | Promise<void>,
) => {
  const earlierFiles = listFiles(server, 'temporary');
  const hasPartialFile = () =>
    difference(listFiles(server, 'temporary'), earlierFiles).some(
      file => statSync(file).size > 0,
    );
  const upload = request(server.url + MEDIA_PATH, {
    method: 'PUT',
    agent: false,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Length': AUDIO.length,
    },
  });

  const sendBody = async () => {
    upload.write(AUDIO.slice(0, AUDIO.length / 2));
    await waitUntil('a partial file', hasPartialFile);
    await causeFault();
    upload.end(AUDIO.slice(AUDIO.length / 2));
  };
  const transfer = sendBody();
  const [response] = await once(upload, 'response').finally(() => transfer);
  return response.resume().statusCode;
};
