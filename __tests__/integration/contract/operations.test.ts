import { randomUUID } from 'node:crypto';

import { zHealth } from '@api/generated/zod.gen';

import { describeContract } from './support/describeContract';
import { OPERATIONS } from './support/openApi';
import { parseError, parseResponse } from './support/responses';

const JSON_OPERATIONS = OPERATIONS.filter(({ hasJsonBody }) => hasJsonBody);

const formatPath = (pathTemplate: string, id: string = randomUUID()) =>
  pathTemplate.replace(/{\w+}/, id);

describeContract('every operation', ({ createClient, signInModerator }) => {
  let token: string;
  beforeAll(async () => {
    ({ token } = await signInModerator());
  });

  it('reports its health', async () => {
    const response = await createClient().sendRequest('GET', '/health');

    expect(await parseResponse(response, zHealth)).toEqual({ status: 'ok' });
  });

  it('returns 404 for an unknown path', async () => {
    const response = await createClient().sendRequest('GET', '/unknown');

    expect(await parseError(response)).toBe('404 not_found');
  });

  it.each(OPERATIONS.filter(({ requiresToken }) => requiresToken))(
    '$method $pathTemplate requires a token',
    async ({ method, pathTemplate }) => {
      const response = await createClient().sendRequest(
        method,
        formatPath(pathTemplate),
      );

      expect(await parseError(response)).toBe('401 unauthorized');
    },
  );

  it.each(OPERATIONS.filter(({ acceptsToken }) => acceptsToken))(
    '$method $pathTemplate refuses an invalid token',
    async ({ method, pathTemplate }) => {
      const response = await createClient('invalid').sendRequest(
        method,
        formatPath(pathTemplate),
      );

      expect(await parseError(response)).toBe('401 unauthorized');
    },
  );

  it.each(OPERATIONS.filter(({ pathTemplate }) => pathTemplate.includes('{')))(
    '$method $pathTemplate refuses a malformed id',
    async ({ method, pathTemplate }) => {
      const response = await createClient(token).sendRequest(
        method,
        formatPath(pathTemplate, 'malformed'),
      );

      expect(await parseError(response)).toBe('400 invalid_request');
    },
  );

  it.each(JSON_OPERATIONS)(
    '$method $pathTemplate refuses malformed JSON',
    async ({ method, pathTemplate }) => {
      const response = await createClient(token).sendRequest(
        method,
        formatPath(pathTemplate),
        new Blob(['{"id":'], { type: 'application/json' }),
      );

      expect(await parseError(response)).toBe('400 invalid_request');
    },
  );

  it.each(JSON_OPERATIONS)(
    '$method $pathTemplate refuses a body without its required fields',
    async ({ method, pathTemplate }) => {
      const response = await createClient(token).sendRequest(
        method,
        formatPath(pathTemplate),
        {},
      );

      expect(await parseError(response)).toBe('400 invalid_request');
    },
  );

  it.each(
    JSON_OPERATIONS.filter(({ pathTemplate }) => pathTemplate !== '/sync/push'),
  )(
    '$method $pathTemplate refuses a body over 64,000 bytes',
    async ({ method, pathTemplate }) => {
      const response = await createClient(token).sendRequest(
        method,
        formatPath(pathTemplate),
        { body: 'a'.repeat(64_000) },
      );

      expect(await parseError(response)).toBe('413 payload_too_large');
    },
  );
});
