import { Subscription } from 'rxjs';
import { v4 as createUuid } from 'uuid';

import type { ServerEvent } from '@api/generated/types.gen';

import { createSignedInClient } from '../../../dev/apiClient';
import {
  createFakeServer,
  type FakeServer,
} from '../../../dev/fakeServer/createFakeServer';
import { waitUntil } from '../../../dev/utils/waitUntil';
import { insertRecords } from '../../support/database';
import {
  createDevice,
  setConnected,
  signIn,
  type Device,
} from '../../support/device';
import { recordRequests } from '../../support/network';
import { buildReedRecord } from '../../support/records';

const EMAIL = 'player@example.com';
const READY = { type: 'ready' };

let server: FakeServer;
let subscriptions: Subscription;

beforeEach(async () => {
  server = await createFakeServer();
  subscriptions = new Subscription();
});

afterEach(async () => {
  subscriptions.unsubscribe();
  await server.close();
});

/** Returns a function that resolves to the next event of `device`. */
const subscribeToEvents = (device: Device) => {
  const events: ServerEvent[] = [];
  subscriptions.add(device.serverEvents.subscribe(event => events.push(event)));
  return async () => {
    await waitUntil('a server event', () => events.length > 0);
    return events.shift();
  };
};

describe('while signed out', () => {
  it('the app makes no request and opens no socket', async () => {
    const getRequests = recordRequests('/');
    const socketSpy = jest.spyOn(globalThis, 'WebSocket');

    const device = await createDevice(server, { reeds: [buildReedRecord()] });
    await device.sync.syncNow();

    expect(getRequests()).toEqual([]);
    expect(socketSpy).not.toHaveBeenCalled();
    socketSpy.mockRestore();
  });

  it('a subscriber receives thread events', async () => {
    const author = await createSignedInClient(server, { displayName: 'Marta' });
    const takeEvent = subscribeToEvents(await createDevice(server));
    await takeEvent();
    const id = createUuid();

    await author.requestJson('POST', '/threads', {
      id,
      title: 'Soaking',
      body: 'How long?',
    });

    expect(await takeEvent()).toEqual({ type: 'thread_changed', threadId: id });
  });

  it('a subscriber is told of a reconnection', async () => {
    const device = await createDevice(server);
    const takeEvent = subscribeToEvents(device);
    await takeEvent();

    setConnected(device, false);
    setConnected(device, true);

    expect(await takeEvent()).toEqual(READY);
  });
});

describe('while signed in', () => {
  it('the socket reconnects with a new token after the old one expires', async () => {
    const device = await createDevice(server);
    setConnected(device, false);
    await signIn(device, server, EMAIL);
    const takeEvent = subscribeToEvents(device);
    setConnected(device, true);
    await takeEvent();
    await device.sync.requestSync();

    server.expireAccessTokens();

    expect(await takeEvent()).toEqual(READY);
  });

  it('a socket opened before sign-in receives the account’s events', async () => {
    const device = await createDevice(server);
    const takeEvent = subscribeToEvents(device);
    await takeEvent();
    await signIn(device, server, EMAIL);
    await takeEvent();

    await insertRecords(device.database, { reeds: [buildReedRecord()] });

    expect(await takeEvent()).toEqual({ type: 'records_changed' });
  });
});
