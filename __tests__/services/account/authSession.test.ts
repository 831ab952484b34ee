import { selectIsSignedIn, selectProfile } from '@store/accountSlice';

import {
  createFakeServer,
  type FakeServer,
} from '../../../dev/fakeServer/createFakeServer';
import { waitUntil } from '../../../dev/utils/waitUntil';
import {
  createDevice,
  fetchReedLabels,
  relaunchDevice,
  setConnected,
  signIn,
  type Device,
} from '../../support/device';
import { interceptNextRequest, recordRequests } from '../../support/network';
import { buildReedRecord } from '../../support/records';

const EMAIL = 'player@example.com';

let server: FakeServer;
let device: Device;

beforeEach(async () => {
  server = await createFakeServer();
  device = await createDevice(server, {
    reeds: [buildReedRecord({ label: 'Kept' })],
  });
  // The device then sends no request of its own.
  setConnected(device, false);
  await signIn(device, server, EMAIL);
});

afterEach(() => server.close());

const isSignedIn = ({ store }: Device) => selectIsSignedIn(store.getState());

describe('tokens', () => {
  it('are refreshed once for concurrent requests', async () => {
    const getRefreshRequests = recordRequests('/auth/refresh');
    server.expireAccessTokens();

    await Promise.all([
      device.api.getProfile(),
      device.api.listThreads(),
      device.api.listBlockedAuthors(),
    ]);

    expect(getRefreshRequests()).toHaveLength(1);
  });

  it('work after several refreshes and a relaunch', async () => {
    for (let count = 0; count < 3; count++) {
      server.expireAccessTokens();
      await device.api.getProfile();
    }
    server.expireAccessTokens();

    const { api } = await relaunchDevice(device);

    expect(await api.getProfile()).toMatchObject({ email: EMAIL });
  });

  it.each([429, 500, 503] as const)(
    'are kept when the refresh gets status %d',
    async status => {
      server.expireAccessTokens();
      server.setFault({ status, pathPrefix: '/auth/refresh' });

      await expect(device.api.getProfile()).rejects.toMatchObject({ status });

      expect(isSignedIn(device)).toBe(true);
    },
  );

  it('are kept when a proxy answers the refresh with 401', async () => {
    server.expireAccessTokens();
    interceptNextRequest(
      '/auth/refresh',
      async () => new Response('Log in to the Wi-Fi', { status: 401 }),
    );

    await expect(device.api.getProfile()).rejects.toThrow();

    expect(isSignedIn(device)).toBe(true);
  });

  it('are dropped, and the journal kept, when the refresh is refused', async () => {
    server.endAuthSessions();
    await expect(device.api.getProfile()).rejects.toThrow();

    const relaunched = await relaunchDevice(device);

    expect(relaunched.store.getState().account).toMatchObject({
      owner: { email: EMAIL },
      profile: null,
    });
    expect(await fetchReedLabels(relaunched)).toEqual(['Kept']);
  });

  it('are dropped when the refreshed token is refused too', async () => {
    server.setFault({ status: 401, pathPrefix: '/profile' });

    await expect(device.api.getProfile()).rejects.toThrow();

    expect(isSignedIn(device)).toBe(false);
  });

  it('are not stored by a refresh that ends after sign-out', async () => {
    server.expireAccessTokens();
    interceptNextRequest('/auth/refresh', async sendRequest => {
      const response = await sendRequest();
      await device.account.forceSignOut();
      return response;
    });

    await expect(device.api.getProfile()).rejects.toThrow();

    expect(await device.services.tokenStorage.readTokens()).toBeNull();
  });

  it('of the next account never repeat a request of the previous one', async () => {
    interceptNextRequest('/profile', async sendRequest => {
      server.endAuthSessions();
      await device.account.forceSignOut();
      await signIn(device, server, 'other@example.com');
      return sendRequest();
    });

    await expect(device.account.updateDisplayName('Marta')).rejects.toThrow();

    expect(await device.api.getProfile()).toMatchObject({ displayName: '' });
  });

  it('that cannot be read do not stop the launch', async () => {
    jest
      .spyOn(device.services.tokenStorage, 'readTokens')
      .mockRejectedValue(new Error('keystore is locked'));

    expect(await fetchReedLabels(await relaunchDevice(device))).toEqual([
      'Kept',
    ]);
  });
});

describe('the profile', () => {
  it('is available at an offline launch', async () => {
    await device.account.updateDisplayName('Marta');

    const { store } = await relaunchDevice(device);

    expect(selectProfile(store.getState())).toMatchObject({
      email: EMAIL,
      displayName: 'Marta',
    });
  });

  it('receives the moderator flag on connecting', async () => {
    const previousProfile = selectProfile(device.store.getState());
    await server.grantModerator(EMAIL);

    setConnected(device, true);
    await waitUntil(
      'a new profile',
      () => selectProfile(device.store.getState()) !== previousProfile,
    );

    expect(selectProfile(device.store.getState())?.isModerator).toBe(true);
  });
});
