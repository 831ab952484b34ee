import { v5 as uuidV5 } from 'uuid';

import {
  createApiClient,
  createSignedInClient,
  type ApiClient,
  type ServerHandle,
} from '../apiClient';

import { SAMPLE_THREADS, TEST_LOGINS, type SampleThread } from './samples';

const ID_NAMESPACE = '3f0c8d1e-6b57-4a92-8e44-0d9a7c2b5f61';

/** The same on every run, so that no post is created twice. */
const getPostId = ({ body }: { body: string }): string =>
  uuidV5(body, ID_NAMESPACE);

const listMissingThreads = async (url: string): Promise<SampleThread[]> => {
  const client = createApiClient(url);
  const responses = await Promise.all(
    SAMPLE_THREADS.map(thread =>
      client.sendRequest('GET', `/threads/${getPostId(thread)}/posts`),
    ),
  );
  return SAMPLE_THREADS.filter((_thread, index) => !responses[index].ok);
};

/** Resolves to false if the thread was created before, then hidden or deleted. */
const createSampleThread = async (
  clients: Record<string, ApiClient>,
  thread: SampleThread,
): Promise<boolean> => {
  const threadId = getPostId(thread);
  const response = await clients[thread.author].sendRequest(
    'POST',
    '/threads',
    {
      id: threadId,
      title: thread.title,
      body: thread.body,
    },
  );
  if (response.status === 409) {
    return false;
  }
  if (!response.ok) {
    throw new Error(`POST /threads failed: ${await response.text()}`);
  }

  for (const { author, body, reportedBy } of thread.replies) {
    const id = getPostId({ body });
    await clients[author].requestJson('POST', `/threads/${threadId}/posts`, {
      id,
      body,
    });
    if (reportedBy) {
      await clients[reportedBy].requestJson('POST', `/posts/${id}/report`, {
        reason: 'off_topic',
      });
    }
  }
  return true;
};

/** Adds the test logins and missing sample threads. Resolves to their count. */
export const seedCommunity = async (server: ServerHandle): Promise<number> => {
  const missingThreads = await listMissingThreads(server.url);
  // Signing in would use up one of each address's five codes an hour.
  if (missingThreads.length === 0) {
    return 0;
  }

  const signedInClients = await Promise.all(
    TEST_LOGINS.map(login => createSignedInClient(server, login)),
  );
  const clients = Object.fromEntries(
    signedInClients.map(client => [client.profile.displayName, client]),
  );
  let createdCount = 0;
  for (const thread of missingThreads) {
    if (await createSampleThread(clients, thread)) {
      createdCount += 1;
    }
  }
  return createdCount;
};
