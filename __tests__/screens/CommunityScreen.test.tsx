import { RefreshControl } from 'react-native';

import { act, screen } from '@testing-library/react-native';

import { createSignedInClient, type SignedInClient } from '../../dev/apiClient';
import {
  createFakeServer,
  type FakeServer,
} from '../../dev/fakeServer/createFakeServer';
import {
  createReply,
  createThread,
} from '../integration/contract/support/community';
import {
  createMemberDevice,
  createModeratorDevice,
  createReaderDevice,
  expectTextToDisappear,
} from '../support/community';
import { setConnected, type Device } from '../support/device';
import { recordRequests } from '../support/network';
import { fillField, pressButton, renderScreens } from '../support/renderApp';

const OFFLINE_MESSAGE = 'Community needs a connection.';

let server: FakeServer;
let theo: SignedInClient;

beforeEach(async () => {
  server = await createFakeServer();
  theo = await createSignedInClient(server, { displayName: 'Theo' });
});

afterEach(() => server.close());

const renderCommunity = async (device?: Device) =>
  renderScreens(device ?? (await createReaderDevice(server)), {
    tab: 'Community',
  });

it('lists threads with their author and reply count, without an account', async () => {
  const { id } = await createThread(theo, { title: 'Wavy tips' });
  await createReply(theo, id);

  await renderCommunity();

  expect(
    await screen.findByRole('button', {
      name: /^Wavy tips · Theo · Just now · 1 reply/,
    }),
  ).toBeOnTheScreen();
});

it('makes no request while signed out until Community opens', async () => {
  const listRequests = recordRequests('/');
  const socketSpy = jest.spyOn(globalThis, 'WebSocket');

  await renderScreens(await createReaderDevice(server), { tab: 'Settings' });
  await screen.findByText('Appearance');
  const socketCount = socketSpy.mock.calls.length;
  socketSpy.mockRestore();

  expect(listRequests()).toEqual([]);
  expect(socketCount).toBe(0);
});

it('shows a skeleton while the threads load', async () => {
  server.setFault({ pathPrefix: '/threads', delayMs: 600_000 });

  await renderCommunity();

  expect(
    screen.getByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
});

it('shows a new thread without a refresh', async () => {
  await renderCommunity();
  await screen.findByText('No threads yet');

  await createThread(theo, { title: 'Wavy tips' });

  expect(await screen.findByText('Wavy tips')).toBeOnTheScreen();
});

it('narrows the list to the threads that match a search', async () => {
  await createThread(theo, { title: 'Wavy tips' });
  await createThread(theo, { title: 'Mould' });
  await renderCommunity();
  await screen.findByText('Mould');

  await pressButton('Search');
  await fillField('Search threads', 'wavy');

  await expectTextToDisappear('Mould');
  expect(await screen.findByText('Wavy tips')).toBeOnTheScreen();
});

it('says when a search has no result', async () => {
  await createThread(theo);
  await renderCommunity();

  await pressButton('Search');
  await fillField('Search threads', 'ligature');

  expect(await screen.findByText('No threads found')).toBeOnTheScreen();
});

it('reloads the threads on pull to refresh', async () => {
  await createThread(theo);
  await renderCommunity();
  await screen.findByText('Theo');
  await theo.requestJson('PATCH', '/profile', { displayName: 'Theodore' });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Theodore')).toBeOnTheScreen();
});

it('loads the threads on a retry after an error', async () => {
  await createThread(theo, { title: 'Wavy tips' });
  server.setFault({ pathPrefix: '/threads', status: 500 });
  const device = await createReaderDevice(server);
  // A live update would also retry.
  jest.spyOn(device.community, 'startLiveUpdates').mockReturnValue(jest.fn());
  await renderCommunity(device);
  await screen.findByText('That didn’t load');

  server.clearFault();
  await pressButton('Try again');

  expect(await screen.findByText('Wavy tips')).toBeOnTheScreen();
});

it('shows the connection message and disables posting while offline', async () => {
  const device = await createMemberDevice(server);
  setConnected(device, false);

  await renderCommunity(device);

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New thread' })).toBeDisabled();
});

it('loads the threads posted while offline once the connection returns', async () => {
  const device = await createReaderDevice(server);
  await renderCommunity(device);
  await screen.findByText('No threads yet');
  act(() => setConnected(device, false));
  await createThread(theo, { title: 'Wavy tips' });

  act(() => setConnected(device, true));

  expect(await screen.findByText('Wavy tips')).toBeOnTheScreen();
});

it('drops a moderator’s cached hidden threads when the auth session ends', async () => {
  const device = await createModeratorDevice(server);
  const { id } = await createThread(theo, { title: 'Bike for sale' });
  await device.api.hidePost(id);
  await renderCommunity(device);
  await screen.findByText('Bike for sale');
  server.setFault({ pathPrefix: '/threads', delayMs: 600_000 });

  server.endAuthSessions();

  await expectTextToDisappear('Bike for sale');
});
