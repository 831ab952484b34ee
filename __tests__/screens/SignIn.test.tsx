import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createFakeServer,
  type FakeServer,
} from '../../dev/fakeServer/createFakeServer';
import {
  createSyncedDevice,
  fetchReedLabels,
  setConnected,
  syncDevices,
} from '../support/device';
import { buildReedRecord } from '../support/records';
import {
  fillField,
  pressButton,
  renderApp,
  renderScreens,
} from '../support/renderApp';
import { createTestServices } from '../support/services';

const EMAIL = 'player@example.com';
const FAILURE_MESSAGE = 'Sign-in failed, try again.';

let server: FakeServer;

beforeEach(async () => {
  server = await createFakeServer();
});

afterEach(() => server.close());

const createServices = () => ({ ...createTestServices(), apiUrl: server.url });

const renderWelcome = () =>
  renderApp({
    services: createServices(),
    preferences: { hasCompletedWelcome: false },
  });

const submitEmail = async (email = EMAIL) => {
  await pressButton(/^Sign in( with email)?$/);
  await fillField('Email address', email);
  await pressButton('Send code');
};

const submitCode = async (email = EMAIL) => {
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', await server.takeLoginCode(email));
};

const findSelectedTab = (name: string) =>
  screen.findByRole('tab', { name, selected: true });

describe('Welcome', () => {
  it('opens Reeds without an account', async () => {
    await renderWelcome();

    await pressButton('Continue without an account');

    expect(await findSelectedTab('Reeds')).toBeOnTheScreen();
  });
});

describe('entering an email address', () => {
  beforeEach(renderWelcome);

  it('explains a malformed address', async () => {
    await submitEmail('player');

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  });

  it('keeps the address when the server fails', async () => {
    server.setFault({ status: 503 });

    await submitEmail();

    expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  it('says how long to wait after too many codes', async () => {
    server.setFault({ status: 429, retryAfterSec: 1200 });

    await submitEmail();

    expect(
      await screen.findByText(/ask again in 20 minutes/),
    ).toBeOnTheScreen();
  });
});

describe('entering the code', () => {
  let code: string;

  beforeEach(async () => {
    await renderWelcome();
    await submitEmail(' Player@Example.com ');
    await screen.findByText('Check your email');
    code = await server.takeLoginCode(EMAIL);
  });

  it('opens Reeds after a code pasted with a space', async () => {
    await fillField('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await findSelectedTab('Reeds')).toBeOnTheScreen();
  });

  it('reports a wrong code', async () => {
    await fillField('6-digit code', code === '000000' ? '111111' : '000000');

    expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  });

  it('sends the same code again after a server failure', async () => {
    server.setFault({ status: 500, requestCount: 1 });
    await fillField('6-digit code', code);
    await screen.findByText(FAILURE_MESSAGE);

    await pressButton('Sign in');

    expect(await findSelectedTab('Reeds')).toBeOnTheScreen();
  });

  it('offers no new code during the countdown', () => {
    expect(screen.getByText(/new code in 0:/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /new code/ })).toBeNull();
  });

  it('signs in with a new code after the countdown', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);
    await pressButton('Send a new code');
    await screen.findByText('A new code is on its way.');

    await submitCode();

    expect(await findSelectedTab('Reeds')).toBeOnTheScreen();
  });
});

describe('an unfinished restore', () => {
  const renderFailedRestore = async () => {
    await createSyncedDevice(server, EMAIL, {
      reeds: [buildReedRecord({ label: 'Restored' })],
    });
    server.setFault({ status: 500, pathPrefix: '/sync' });
    const app = await renderWelcome();
    await submitEmail();
    await submitCode();
    await screen.findByText('The restore was interrupted');
    return app;
  };

  it('can be tried again, and then opens Reeds', async () => {
    const app = await renderFailedRestore();

    // Synchronous, so that no automatic retry disables the button in between.
    await waitFor(() => {
      const button = screen.getByRole('button', {
        name: 'Try again',
        busy: false,
      });
      server.clearFault();
      fireEvent.press(button);
    });

    expect(await findSelectedTab('Reeds')).toBeOnTheScreen();
    expect(await fetchReedLabels(app)).toEqual(['Restored']);
  });

  it('can be left for later', async () => {
    await renderFailedRestore();

    await pressButton('Finish later');

    expect(await findSelectedTab('Reeds')).toBeOnTheScreen();
  });

  it('says when it waits for a connection', async () => {
    const app = await renderFailedRestore();

    act(() => setConnected(app, false));

    expect(screen.getByText('Waiting for a connection')).toBeOnTheScreen();
  });
});

describe('signing in from Settings', () => {
  const signInAsAnotherAccount = async () => {
    const device = await createSyncedDevice(server, 'first@example.com', {
      reeds: [buildReedRecord({ label: 'First' })],
    });
    server.endAuthSessions();
    await syncDevices(device);
    await renderScreens(device, { tab: 'Settings' });
    await submitEmail();
    await submitCode();
    return device;
  };

  it('returns to Settings', async () => {
    await renderApp({ services: createServices(), tab: 'Settings' });

    await submitEmail();
    await submitCode();

    expect(await findSelectedTab('Settings')).toBeOnTheScreen();
  });

  it('keeps another account’s journal when the player declines', async () => {
    const device = await signInAsAnotherAccount();

    await pressButton('Keep this journal');

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
    expect(await fetchReedLabels(device)).toEqual(['First']);
  });

  it('replaces another account’s journal when the player agrees', async () => {
    const device = await signInAsAnotherAccount();

    await pressButton('Replace journal');

    expect(await screen.findByText('Backed up')).toBeOnTheScreen();
    expect(await fetchReedLabels(device)).toEqual([]);
  });

  it('backs up a deleted account’s journal again when the player agrees', async () => {
    const device = await createSyncedDevice(server, EMAIL, {
      reeds: [buildReedRecord({ label: 'Kept' })],
    });
    await device.api.deleteAccount();
    await syncDevices(device);
    await renderScreens(device, { tab: 'Settings' });
    await submitEmail();
    await submitCode();

    await pressButton('Sign in and back up');
    await findSelectedTab('Settings');
    await syncDevices(device);

    const tablet = await createSyncedDevice(server, EMAIL);
    expect(await fetchReedLabels(tablet)).toEqual(['Kept']);
  });
});
