import { z } from 'zod';

import { zReed } from '@api/generated/zod.gen';
import { sendRequest, type ApiRequest } from '@api/sendRequest';

import { interceptRequests, stallNextRequest } from '../support/network';

const API_URL = 'http://127.0.0.1:1';

const getCount = (overrides: Partial<ApiRequest<{ count: number }>> = {}) =>
  sendRequest(API_URL, {
    method: 'GET',
    path: '/count',
    responseSchema: z.object({ count: z.number() }),
    ...overrides,
  });

const respondWith = (body: string, init?: ResponseInit) =>
  interceptRequests('/', async () => new Response(body, init));

afterEach(() => {
  jest.restoreAllMocks();
});

describe('sendRequest', () => {
  it('resolves to the validated body', async () => {
    respondWith('{"count":3}');

    expect(await getCount()).toEqual({ count: 3 });
  });

  it.each(['{"count":"3"}', '<html>Hotel Wi-Fi</html>', ''])(
    'refuses the successful response %p',
    async body => {
      respondWith(body);

      await expect(getCount()).rejects.toMatchObject({
        code: 'invalid_response',
      });
    },
  );

  it('reports the status, code and Retry-After of a refusal', async () => {
    respondWith('{"code":"rate_limited","message":"too many requests"}', {
      status: 429,
      headers: { 'Retry-After': '120' },
    });

    await expect(getCount()).rejects.toMatchObject({
      status: 429,
      code: 'rate_limited',
      retryAfterSec: 120,
    });
  });

  it('keeps the status of an error page from a proxy', async () => {
    respondWith('<html>Bad Gateway</html>', { status: 502 });

    await expect(getCount()).rejects.toMatchObject({
      status: 502,
      code: 'invalid_response',
    });
  });

  it('reports an unreachable server', async () => {
    await expect(getCount()).rejects.toMatchObject({ code: 'network_error' });
  });

  it('times out when the server does not answer', async () => {
    stallNextRequest('/count');

    await expect(getCount({ timeoutMs: 1 })).rejects.toMatchObject({
      code: 'timeout',
    });
  });

  it('distinguishes an abort by the caller from a timeout', async () => {
    const controller = new AbortController();
    stallNextRequest('/count').then(() => controller.abort());

    await expect(getCount({ signal: controller.signal })).rejects.toMatchObject(
      { code: 'aborted' },
    );
  });

  it('escapes query values and omits undefined ones', async () => {
    const fetchSpy = respondWith('{"count":3}');

    await getCount({
      query: { query: '50% & #1\ud83c', since: 0, cursor: undefined },
    });

    expect(fetchSpy.mock.calls[0][0]).toBe(
      `${API_URL}/count?query=50%25+%26+%231&since=0`,
    );
  });
});

describe('generated schemas', () => {
  it('count code points, as the server does', () => {
    expect(zReed.shape.label.safeParse('🎷'.repeat(30)).success).toBe(true);
  });
});
