import type { ThreadPage } from '@api/generated/types.gen';

import { createApiClient, createSignedInClient } from '../../dev/apiClient';
import {
  createFakeServer,
  type FakeServer,
} from '../../dev/fakeServer/createFakeServer';
import { SAMPLE_THREADS } from '../../dev/seed/samples';
import { seedCommunity } from '../../dev/seed/seedCommunity';

let server: FakeServer;

beforeEach(async () => {
  server = await createFakeServer();
  await seedCommunity(server);
});
afterEach(() => server.close());

const listThreads = async () => {
  const client = createApiClient(server.url);
  return (await client.requestJson<ThreadPage>('GET', '/threads')).threads;
};

it('creates every sample thread with its replies', async () => {
  expect((await listThreads()).reverse()).toMatchObject(
    SAMPLE_THREADS.map(({ author, title, replies }) => ({
      authorDisplay: author,
      title,
      replyCount: replies.length,
    })),
  );
});

it('changes nothing on a second run', async () => {
  const expectedThreads = await listThreads();

  await seedCommunity(server);

  expect(await listThreads()).toEqual(expectedThreads);
});

it('does not restore a sample that the test moderator has hidden', async () => {
  const moderator = await createSignedInClient(server, {
    email: 'moderator@example.com',
  });
  const [hiddenThread, ...expectedThreads] = await listThreads();
  await moderator.requestJson('POST', `/posts/${hiddenThread.id}/hide`);

  await seedCommunity(server);

  expect(await listThreads()).toEqual(expectedThreads);
});
