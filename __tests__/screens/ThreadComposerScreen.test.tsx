import { screen } from '@testing-library/react-native';

import {
  createFakeServer,
  type FakeServer,
} from '../../dev/fakeServer/createFakeServer';
import { createMemberDevice, createReaderDevice } from '../support/community';
import type { Device } from '../support/device';
import { dropResponse, interceptRequests } from '../support/network';
import { fillField, pressButton, renderScreens } from '../support/renderApp';

let server: FakeServer;

beforeEach(async () => {
  server = await createFakeServer();
});

afterEach(() => server.close());

const renderComposer = (device: Device) =>
  renderScreens(device, {
    tab: 'Community',
    route: { name: 'ThreadComposer' },
  });

const fillThread = async () => {
  await fillField('Title', 'Wavy tips');
  await fillField('Message', 'What helps?');
};

it('opens the thread once it is posted', async () => {
  await renderComposer(await createMemberDevice(server));

  await fillThread();
  await pressButton('Post thread');

  expect(
    await screen.findByRole('heading', { name: 'Wavy tips' }),
  ).toBeOnTheScreen();
});

it('refuses a blank title and message', async () => {
  await renderComposer(await createMemberDevice(server));

  await fillField('Title', '   ');
  await pressButton('Post thread');

  expect(screen.getByText('Give your thread a title.')).toBeOnTheScreen();
  expect(screen.getByText('Write a message.')).toBeOnTheScreen();
});

it('refuses a title of more than 120 characters', async () => {
  await renderComposer(await createMemberDevice(server));

  await fillField('Title', '🎷'.repeat(121));
  await pressButton('Post thread');

  expect(screen.getByText('121/120')).toBeOnTheScreen();
  expect(screen.getByText('Use 120 characters or fewer.')).toBeOnTheScreen();
});

it('asks for a display name, with the rules, before the first post', async () => {
  const device = await createMemberDevice(server, {});
  await renderComposer(device);
  await fillThread();

  await pressButton('Post thread');
  await screen.findByText('Be kind');
  await fillField('Display name', 'Low E');
  await pressButton('Agree and post');

  await screen.findByRole('heading', { name: 'Wavy tips' });
  expect(await device.api.listThreads()).toMatchObject({
    threads: [{ authorDisplay: 'Low E' }],
  });
});

it('restores the draft after the screen is closed', async () => {
  await renderComposer(await createMemberDevice(server));
  await fillThread();

  await pressButton('Close');
  await pressButton('New thread');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Wavy tips');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('What helps?');
});

it('starts empty after the draft is discarded', async () => {
  await renderComposer(await createMemberDevice(server));
  await fillThread();

  await pressButton('Discard draft');
  await pressButton('Discard');
  await pressButton('New thread');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

it('says when an edited retry finds the earlier version posted', async () => {
  await renderComposer(await createMemberDevice(server));
  await fillThread();
  const fetchSpy = interceptRequests('/threads', dropResponse);
  await pressButton('Post thread');
  await screen.findByText(/^Couldn’t post that/);
  fetchSpy.mockRestore();

  await fillField('Message', 'What helps in winter?');
  await pressButton('Post thread');

  expect(
    await screen.findByText(/without your latest edits/),
  ).toBeOnTheScreen();
});

it('asks a signed-out reader to sign in', async () => {
  await renderComposer(await createReaderDevice(server));

  await pressButton('Sign in');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});
