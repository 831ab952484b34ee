import { zAuthSession } from '@api/generated/zod.gen';

import { describeContract } from './support/describeContract';
import { parseError, parseResponse } from './support/responses';

describeContract('auth sessions', ({ createClient, signIn }) => {
  const sendRefresh = (refresh: string) =>
    createClient().sendRequest('POST', '/auth/refresh', { refresh });

  const refreshTokens = async (refresh: string) =>
    parseResponse(await sendRefresh(refresh), zAuthSession);

  it('exchanges a refresh token for a working access token', async () => {
    const { refresh, profile } = await signIn();

    const { token } = await refreshTokens(refresh);

    expect(await createClient(token).requestJson('GET', '/profile')).toEqual(
      profile,
    );
  });

  it('returns the same successor when a refresh is repeated', async () => {
    const { refresh } = await signIn();

    const firstTokens = await refreshTokens(refresh);
    const repeatedTokens = await refreshTokens(refresh);

    expect(repeatedTokens.refresh).toBe(firstTokens.refresh);
  });

  it('refuses a refresh token once its successor is used', async () => {
    const { refresh } = await signIn();
    const successor = await refreshTokens(refresh);
    await refreshTokens(successor.refresh);

    expect(await parseError(await sendRefresh(refresh))).toBe(
      '401 unauthorized',
    );
  });

  it('ends both tokens on sign-out', async () => {
    const client = await signIn();

    await client.requestJson('POST', '/auth/logout');

    expect((await client.sendRequest('GET', '/profile')).status).toBe(401);
    expect((await sendRefresh(client.refresh)).status).toBe(401);
  });

  it('keeps other devices signed in on sign-out', async () => {
    const firstDevice = await signIn();
    const secondDevice = await signIn({ email: firstDevice.profile.email });

    await firstDevice.requestJson('POST', '/auth/logout');

    expect((await secondDevice.sendRequest('GET', '/profile')).status).toBe(
      200,
    );
  });

  it('ends the tokens of every device on account deletion', async () => {
    const firstDevice = await signIn();
    const secondDevice = await signIn({ email: firstDevice.profile.email });

    await firstDevice.requestJson('DELETE', '/account');

    expect((await secondDevice.sendRequest('GET', '/profile')).status).toBe(
      401,
    );
    expect((await sendRefresh(secondDevice.refresh)).status).toBe(401);
  });
});
