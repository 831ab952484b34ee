import { randomUUID } from 'node:crypto';

import { zPullPage, zPushResult } from '@api/generated/zod.gen';

import type { ApiClient } from '../../../../dev/apiClient';

import { getSchemaExample } from './openApi';
import { parseResponse } from './responses';

/** The OpenAPI example of `schemaName`, with a new id and `overrides`. */
export const buildRecord = (schemaName: string, overrides: object = {}) => ({
  ...getSchemaExample(schemaName),
  id: randomUUID(),
  ...overrides,
});

export const pushChanges = async (client: ApiClient, changes: object) =>
  parseResponse(
    await client.sendRequest('POST', '/sync/push', { changes }),
    zPushResult,
  );

export const pullChanges = async (client: ApiClient, since = 0) =>
  parseResponse(
    await client.sendRequest('GET', `/sync/pull?since=${since}`),
    zPullPage,
  );
