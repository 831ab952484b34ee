import { randomInt, randomUUID } from 'node:crypto';

import { zPost, zPostPage, zThreadPage } from '@api/generated/zod.gen';

import type { ApiClient } from '../../../../dev/apiClient';

import { parseResponse } from './responses';

/** Tests share one community, so each searches for its own threads. */
export const createSearchTerm = () => String(randomInt(10 ** 11, 10 ** 12));

export const getIds = (items: { id: string }[]) => items.map(({ id }) => id);

export const buildThread = (overrides: object = {}) => ({
  id: randomUUID(),
  title: 'Soaking time',
  body: 'How long do you soak a new reed?',
  ...overrides,
});

export const buildReply = (overrides: object = {}) => ({
  id: randomUUID(),
  body: 'About a minute.',
  ...overrides,
});

export const createThread = async (client: ApiClient, overrides?: object) =>
  parseResponse(
    await client.sendRequest('POST', '/threads', buildThread(overrides)),
    zPost,
    201,
  );

export const createReply = async (
  client: ApiClient,
  threadId: string,
  overrides?: object,
) =>
  parseResponse(
    await client.sendRequest(
      'POST',
      `/threads/${threadId}/posts`,
      buildReply(overrides),
    ),
    zPost,
    201,
  );

export const listThreads = async (client: ApiClient, queryString: string) =>
  parseResponse(
    await client.sendRequest('GET', `/threads?${queryString}`),
    zThreadPage,
  );

export const searchThreads = async (client: ApiClient, query: string) =>
  (await listThreads(client, `query=${encodeURIComponent(query)}`)).threads;

export const listPosts = async (
  client: ApiClient,
  threadId: string,
  queryString = '',
) =>
  parseResponse(
    await client.sendRequest(
      'GET',
      `/threads/${threadId}/posts?${queryString}`,
    ),
    zPostPage,
  );
