import { screen } from '@testing-library/react-native';

import { createSignedInClient } from '../../dev/apiClient';
import {
  createFakeServer,
  type FakeServer,
} from '../../dev/fakeServer/createFakeServer';
import { createThread } from '../integration/contract/support/community';
import { createMemberDevice, createReaderDevice } from '../support/community';
import { fillField, pressButton, renderScreens } from '../support/renderApp';

let server: FakeServer;

beforeEach(async () => {
  server = await createFakeServer();
});

afterEach(() => server.close());

it('has no community settings while signed out', async () => {
  await renderScreens(await createReaderDevice(server), { tab: 'Settings' });

  await screen.findByText('Appearance');
  expect(screen.queryByText('Display name')).toBeNull();
});

it('changes the display name', async () => {
  await renderScreens(await createMemberDevice(server), { tab: 'Settings' });

  await pressButton(/^Display name/);
  await fillField('Display name', ' Low E ');
  await pressButton('Save name');

  expect(await screen.findByText('Low E')).toBeOnTheScreen();
});

it('refuses the display name of deleted accounts', async () => {
  await renderScreens(await createMemberDevice(server), { tab: 'Settings' });

  await pressButton(/^Display name/);
  await fillField('Display name', ' deleted PLAYER ');
  await pressButton('Save name');

  expect(await screen.findByText('Choose another name.')).toBeOnTheScreen();
});

it('shows the rules with a first display name', async () => {
  await renderScreens(await createMemberDevice(server, {}), {
    tab: 'Settings',
  });

  await pressButton(/^Display name/);

  expect(await screen.findByText('Community rules')).toBeOnTheScreen();
});

it('unblocks an author', async () => {
  const theo = await createSignedInClient(server, { displayName: 'Theo' });
  await createThread(theo);
  const device = await createMemberDevice(server);
  await device.api.blockAuthor(theo.profile.id);
  await renderScreens(device, { tab: 'Settings' });

  await pressButton('Blocked authors');
  await pressButton('Unblock Theo');

  await screen.findByText('Nobody is blocked');
  expect((await device.api.listThreads()).threads).toHaveLength(1);
});
