import { screen } from '@testing-library/react-native';

import { createSignedInClient, type SignedInClient } from '../../dev/apiClient';
import {
  createFakeServer,
  type FakeServer,
} from '../../dev/fakeServer/createFakeServer';
import {
  createThread,
  searchThreads,
} from '../integration/contract/support/community';
import {
  createMemberDevice,
  createModeratorDevice,
} from '../support/community';
import { pressButton, renderScreens } from '../support/renderApp';

let server: FakeServer;
let reporter: SignedInClient;

beforeEach(async () => {
  server = await createFakeServer();
  reporter = await createSignedInClient(server);
  const author = await createSignedInClient(server, { displayName: 'Theo' });
  const { id } = await createThread(author, { title: 'Bike for sale' });
  await reporter.requestJson('POST', `/posts/${id}/report`, { reason: 'spam' });
});

afterEach(() => server.close());

const openReports = async () => {
  await renderScreens(await createModeratorDevice(server), {
    tab: 'Community',
  });
  await pressButton('Reports');
};

it('shows a reported post with its reason', async () => {
  await openReports();

  expect(await screen.findByText('Spam or advertising')).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: 'Bike for sale' }),
  ).toBeOnTheScreen();
});

it('hides a reported post from players', async () => {
  await openReports();

  await pressButton('Hide thread');

  await screen.findByText('Nothing to review');
  expect(await searchThreads(reporter, 'bike')).toHaveLength(0);
});

it('leaves the post visible when its report is dismissed', async () => {
  await openReports();

  await pressButton('Dismiss');

  await screen.findByText('Nothing to review');
  expect(await searchThreads(reporter, 'bike')).toHaveLength(1);
});

it('is not offered to a member', async () => {
  await renderScreens(await createMemberDevice(server), { tab: 'Community' });

  await screen.findByText('Bike for sale');
  expect(screen.queryByRole('button', { name: 'Reports' })).toBeNull();
});

it('explains a refusal to an account that is not a moderator', async () => {
  await renderScreens(await createMemberDevice(server), {
    route: { name: 'Reports' },
  });

  expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
});
