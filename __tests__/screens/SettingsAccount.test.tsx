import { act, screen, userEvent } from '@testing-library/react-native';
import { lastValueFrom, Subject } from 'rxjs';

import { startSession } from '@database/runningSession';

import {
  createFakeServer,
  type FakeServer,
} from '../../dev/fakeServer/createFakeServer';
import { insertRecords } from '../support/database';
import {
  createSyncedDevice,
  fetchReedLabels,
  setConnected,
  signIn,
  syncDevices,
  type Device,
} from '../support/device';
import { addLocalFile } from '../support/mediaDevices';
import {
  buildRecording,
  buildReedRecord,
  buildSession,
} from '../support/records';
import { pressButton, renderApp, renderScreens } from '../support/renderApp';

const EMAIL = 'player@example.com';
const reed = buildReedRecord({ label: 'Synced' });
const session = buildSession({ reedId: reed.id });
const recording = buildRecording({ reedId: reed.id, sessionId: session.id });

let server: FakeServer;
let device: Device;

beforeEach(async () => {
  server = await createFakeServer();
  device = await createSyncedDevice(server, EMAIL, { reeds: [reed] });
});

afterEach(() => server.close());

const renderSettings = () => renderScreens(device, { tab: 'Settings' });

const findWelcome = () =>
  screen.findByRole('button', { name: 'Sign in with email' });

const recordSessionOffline = async () => {
  setConnected(device, false);
  await device.sync.requestSync();
  await insertRecords(device.database, {
    sessions: [session],
    recordings: [recording],
  });
  await addLocalFile(device, recording);
};

/** Makes "Sync now" wait, as a long upload does, until the result is called. */
const stallUploads = () => {
  const upload = new Subject<void>();
  device.sync.addSyncNowHandler(() =>
    lastValueFrom(upload, { defaultValue: undefined }),
  );
  return async () => {
    upload.complete();
    await act(device.sync.syncNow);
  };
};

describe('backup status', () => {
  it('says when there is no account', async () => {
    await renderApp({ tab: 'Settings' });

    expect(await screen.findByText('Not backed up')).toBeOnTheScreen();
  });

  it('says when the last backup was', async () => {
    device.dispose();
    await device.sync.requestSync();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * 3_600_000);

    await renderSettings();

    expect(await screen.findByText('2 h ago')).toBeOnTheScreen();
  });

  it('counts what waits while offline', async () => {
    await recordSessionOffline();

    await renderSettings();

    expect(
      await screen.findByText('2 changes and 1 recording waiting'),
    ).toBeOnTheScreen();
  });

  it('does not count audio that only another device can upload', async () => {
    await createSyncedDevice(server, EMAIL, {
      sessions: [session],
      recordings: [recording],
    });
    await syncDevices(device);

    await renderSettings();

    expect(await screen.findByText('Backed up')).toBeOnTheScreen();
  });

  it('recovers from a failure with "Sync now"', async () => {
    server.setFault({ status: 500 });
    await syncDevices(device);
    await renderSettings();
    await screen.findByText('Backup failed');
    server.clearFault();

    await pressButton('Sync now');

    expect(await screen.findByText('Backed up')).toBeOnTheScreen();
  });

  it('reports a rejected record', async () => {
    await insertRecords(device.database, {
      reeds: [buildReedRecord({ label: '' })],
    });

    await renderSettings();

    expect(
      await screen.findByText('1 change couldn’t be backed up'),
    ).toBeOnTheScreen();
  });

  it('asks for sign-in when the server ends the auth session', async () => {
    await renderSettings();

    server.endAuthSessions();

    expect(await screen.findByText('Sign-in needed')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  const startSignOut = async () => {
    await renderSettings();
    await pressButton(/^Sign out/);
    await pressButton('Back up and sign out');
  };

  it('backs up waiting changes, then shows Welcome', async () => {
    server.setFault({ status: 500 });
    await insertRecords(device.database, {
      reeds: [buildReedRecord({ label: 'Waiting' })],
    });
    await syncDevices(device);
    server.clearFault();

    await startSignOut();

    expect(await findWelcome()).toBeOnTheScreen();
    expect(
      await fetchReedLabels(await createSyncedDevice(server, EMAIL)),
    ).toEqual(['Synced', 'Waiting']);
  });

  it('says what would be lost', async () => {
    await recordSessionOffline();

    await startSignOut();

    expect(
      await screen.findByText(/lose 2 changes and 1 recording/),
    ).toBeOnTheScreen();
  });

  it('keeps the journal after "Stay signed in"', async () => {
    await recordSessionOffline();
    await startSignOut();

    await pressButton('Stay signed in');

    expect(await fetchReedLabels(device)).toEqual(['Synced']);
  });

  it('shows Welcome after "Sign out anyway"', async () => {
    await recordSessionOffline();
    await startSignOut();

    await pressButton('Sign out anyway');

    expect(await findWelcome()).toBeOnTheScreen();
  });

  it('can be cancelled while it backs up', async () => {
    const completeUploads = stallUploads();
    await startSignOut();

    await pressButton('Cancel');
    await completeUploads();

    expect(await fetchReedLabels(device)).toEqual(['Synced']);
  });

  it('is not repeated by a retry that outlasts "Sign out anyway"', async () => {
    await recordSessionOffline();
    await startSignOut();
    await screen.findByText('Not everything is backed up');
    const completeUploads = stallUploads();
    await pressButton('Try again');
    await pressButton('Sign out anyway');
    await findWelcome();
    await act(() => signIn(device, server, EMAIL));

    await completeUploads();

    expect(device.store.getState().account.profile).not.toBeNull();
  });
});

describe('deleting the account', () => {
  beforeEach(async () => {
    await renderSettings();
    await pressButton('Delete account');
  });

  const confirmDeletion = async () => {
    await userEvent.press(await screen.findByRole('checkbox'));
    await pressButton('Delete my account');
  };

  it('needs an acknowledgement', async () => {
    expect(
      await screen.findByRole('button', { name: 'Delete my account' }),
    ).toBeDisabled();
  });

  it('shows Welcome once the server confirms', async () => {
    await confirmDeletion();

    expect(await findWelcome()).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    server.setFault({ status: 503 });

    await confirmDeletion();

    expect(
      await screen.findByText(/Couldn’t delete your account/),
    ).toBeOnTheScreen();
  });
});

it('offers no sign-out retry when only a running session is at stake', async () => {
  await startSession(device.database, reed.id, Date.now());
  await renderSettings();

  await pressButton(/^Sign out/);
  await pressButton('Back up and sign out');
  await screen.findByText(/Stop the session first to keep it/);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
});
