import { screen, waitFor } from '@testing-library/react-native';

import { preferencesChanged } from '@store/preferencesSlice';

import {
  createSignedInClient,
  type AccountOptions,
  type ServerHandle,
} from '../../dev/apiClient';

import { createDevice, createSyncedDevice, type Device } from './device';
import { renderScreens } from './renderApp';

/** A signed-out device that is past Welcome. */
export const createReaderDevice = async (server: ServerHandle) => {
  const device = await createDevice(server);
  device.store.dispatch(preferencesChanged({ hasCompletedWelcome: true }));
  return device;
};

/** A signed-in device, with an API `client` for the same account. */
export const createMemberDevice = async (
  server: ServerHandle,
  options: AccountOptions = { displayName: 'Marta' },
) => {
  const client = await createSignedInClient(server, options);
  const device = await createSyncedDevice(server, client.profile.email);
  device.store.dispatch(preferencesChanged({ hasCompletedWelcome: true }));
  return { ...device, client };
};

export const createModeratorDevice = (server: ServerHandle) =>
  createMemberDevice(server, { displayName: 'Helen', isModerator: true });

export const renderThread = (device: Device, threadId: string) =>
  renderScreens(device, { route: { name: 'Thread', params: { threadId } } });

export const expectTextToDisappear = (text: string) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
