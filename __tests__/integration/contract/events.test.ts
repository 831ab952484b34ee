import { once } from 'node:events';

import { WebSocket } from 'ws';

import { zServerEvent } from '@api/generated/zod.gen';

import { waitUntil } from '../../../dev/utils/waitUntil';

import { createThread } from './support/community';
import { describeContract } from './support/describeContract';
import { buildRecord, pushChanges } from './support/records';
import { parseError } from './support/responses';

describeContract('events', context => {
  const { createClient, getServer, signIn, signInAuthor, signInModerator } =
    context;
  const sockets: WebSocket[] = [];
  afterEach(() => sockets.splice(0).forEach(socket => socket.terminate()));

  const openSocket = async (firstMessage: string) => {
    const socket = new WebSocket(`${getServer().url}/events`);
    sockets.push(socket);
    const messages: string[] = [];
    socket.on('message', data => messages.push(String(data)));
    const closeCode = new Promise(resolve => socket.on('close', resolve));
    await once(socket, 'open');
    socket.send(firstMessage);

    /** Resolves to the first event whose JSON contains `text`. */
    const findEvent = async (text: string) => {
      const findMessage = () => messages.find(json => json.includes(text));
      await waitUntil(`an event with ${text}`, () => Boolean(findMessage()));
      const event = JSON.parse(String(findMessage()));
      expect(event).toEqual(zServerEvent.parse(event));
      return event;
    };
    return { messages, closeCode, findEvent };
  };

  const subscribeToEvents = async (token?: string) => {
    const subscription = await openSocket(JSON.stringify({ token }));
    await subscription.findEvent('ready');
    return subscription;
  };

  it('announces a push to the account', async () => {
    const client = await signIn();
    const { findEvent } = await subscribeToEvents(client.token);

    await pushChanges(client, { reeds: [buildRecord('Reed')] });

    expect(await findEvent('records_changed')).toEqual({
      type: 'records_changed',
    });
  });

  it('does not announce a push to another account', async () => {
    const [author, reader] = await Promise.all([signInAuthor(), signIn()]);
    const { messages, findEvent } = await subscribeToEvents(reader.token);

    await pushChanges(author, { reeds: [buildRecord('Reed')] });
    // Events arrive in order, so this one follows any event of the push.
    await findEvent((await createThread(author)).id);

    expect(messages.join()).not.toContain('records_changed');
  });

  it('announces a new thread to a subscriber without a token', async () => {
    const { findEvent } = await subscribeToEvents();

    const { threadId } = await createThread(await signInAuthor());

    expect(await findEvent(threadId)).toEqual({
      type: 'thread_changed',
      threadId,
    });
  });

  it.each([
    ['hidden', 'POST', '/hide'],
    ['deleted', 'DELETE', ''],
  ] as const)('announces a %s post', async (_description, method, suffix) => {
    const moderator = await signInModerator();
    const firstSubscription = await subscribeToEvents();
    const { threadId } = await createThread(moderator);
    await firstSubscription.findEvent(threadId);
    const { findEvent } = await subscribeToEvents();

    await moderator.requestJson(method, `/posts/${threadId}${suffix}`);

    expect(await findEvent(threadId)).toEqual({
      type: 'thread_changed',
      threadId,
    });
  });

  it('closes with 4401 on sign-out', async () => {
    const client = await signIn();
    const { closeCode } = await subscribeToEvents(client.token);

    await client.requestJson('POST', '/auth/logout');

    expect(await closeCode).toBe(4401);
  });

  it.each([
    [4401, 'an invalid token', '{"token":"invalid"}'],
    [1008, 'a malformed message', 'subscribe'],
    [1009, 'a message over 4,096 bytes', `{"token":"${'a'.repeat(4096)}"}`],
  ])('closes with %d after %s', async (expected, _description, message) => {
    const { closeCode } = await openSocket(message);

    expect(await closeCode).toBe(expected);
  });

  it('refuses a request that is not an upgrade', async () => {
    const response = await createClient().sendRequest('GET', '/events');

    expect(await parseError(response)).toBe('400 invalid_request');
  });
});
