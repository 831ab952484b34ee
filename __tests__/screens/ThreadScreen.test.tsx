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
  renderThread,
} from '../support/community';
import { setConnected } from '../support/device';
import { fillField, pressButton } from '../support/renderApp';

const REPLY_BODY = 'I am selling a bike.';

let server: FakeServer;
let theo: SignedInClient;
let moderator: SignedInClient;
let threadId: string;
let replyId: string;

beforeEach(async () => {
  server = await createFakeServer();
  theo = await createSignedInClient(server, { displayName: 'Theo' });
  moderator = await createSignedInClient(server, {
    displayName: 'Priya',
    isModerator: true,
  });
  threadId = (await createThread(moderator)).id;
  replyId = (await createReply(theo, threadId, { body: REPLY_BODY })).id;
});

afterEach(() => server.close());

const openThreadAsMember = async () => {
  const device = await createMemberDevice(server);
  await renderThread(device, threadId);
  await screen.findByText(REPLY_BODY);
  return device;
};

const sendReply = async (body: string) => {
  await fillField('Reply', body);
  await pressButton('Send reply');
};

describe('replying', () => {
  it('moves a sent reply from the field to the thread', async () => {
    await openThreadAsMember();

    await sendReply('Two minutes.');

    expect(await screen.findByText('Two minutes.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('');
  });

  it('keeps the reply after a failed request', async () => {
    await openThreadAsMember();
    server.setFault({ pathPrefix: '/threads', method: 'POST', status: 500 });

    await sendReply('Two minutes.');

    expect(await screen.findByText(/^Couldn’t post that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Two minutes.');
  });

  it('keeps the reply at the rate limit', async () => {
    await openThreadAsMember();
    server.setFault({ pathPrefix: '/threads', method: 'POST', status: 429 });

    await sendReply('Two minutes.');

    expect(await screen.findByText(/You can post again at/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reply')).toHaveDisplayValue('Two minutes.');
  });

  it('refuses a reply of more than 4,000 characters', async () => {
    await openThreadAsMember();

    await sendReply('a'.repeat(4001));

    expect(
      screen.getByText('Use 4,000 characters or fewer.'),
    ).toBeOnTheScreen();
  });

  it('is disabled offline', async () => {
    const device = await openThreadAsMember();
    await fillField('Reply', 'Two minutes.');

    act(() => setConnected(device, false));

    expect(screen.getByText('Community needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled();
  });

  it('leads a signed-out reader to sign-in', async () => {
    await renderThread(await createReaderDevice(server), threadId);

    await pressButton('Sign in to reply');

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  it('adds another player’s reply', async () => {
    await openThreadAsMember();

    await createReply(theo, threadId, { body: 'Sold.' });

    expect(await screen.findByText('Sold.')).toBeOnTheScreen();
  });

  it('removes a hidden reply', async () => {
    await openThreadAsMember();

    await moderator.requestJson('POST', `/posts/${replyId}/hide`);

    await expectTextToDisappear(REPLY_BODY);
  });

  it('replaces a hidden thread with a message', async () => {
    await openThreadAsMember();

    await moderator.requestJson('POST', `/posts/${threadId}/hide`);

    expect(
      await screen.findByText('This thread isn’t available'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(REPLY_BODY)).toBeNull();
  });
});

describe('post options', () => {
  it('offers a member neither Hide nor Delete on another player’s post', async () => {
    await openThreadAsMember();

    await pressButton('Options for post by Theo');

    await screen.findByRole('button', { name: 'Report reply' });
    expect(screen.queryByRole('button', { name: /Hide|Delete/ })).toBeNull();
  });

  it('deletes the player’s own reply', async () => {
    const { client } = await openThreadAsMember();
    await createReply(client, threadId, { body: 'Wrong thread.' });

    await pressButton('Options for post by Marta');
    await pressButton('Delete reply');
    await pressButton('Delete');

    await expectTextToDisappear('Wrong thread.');
  });

  it('closes a thread that the player deletes', async () => {
    const device = await createMemberDevice(server);
    const { id } = await createThread(device.client);
    const navigation = await renderThread(device, id);

    await pressButton('Options for post by Marta');
    await pressButton('Delete thread');
    await pressButton('Delete');

    await screen.findByText('Your thread was deleted');
    expect(navigation.canGoBack()).toBe(false);
  });

  it('reports a post with the chosen reason', async () => {
    await openThreadAsMember();

    await pressButton('Options for post by Theo');
    await pressButton('Report reply');
    await pressButton('Spam or advertising');

    await screen.findByText('Thanks. A moderator will take a look.');
    expect(await moderator.requestJson('GET', '/reports')).toMatchObject({
      reports: [{ post: { id: replyId }, reasons: ['spam'] }],
    });
  });

  it('removes the posts of a blocked author', async () => {
    await openThreadAsMember();

    await pressButton('Options for post by Theo');
    await pressButton('Block Theo');
    await pressButton('Block');

    await expectTextToDisappear(REPLY_BODY);
  });

  it('says when a request fails', async () => {
    await openThreadAsMember();
    server.setFault({ pathPrefix: '/posts', status: 500 });

    await pressButton('Options for post by Theo');
    await pressButton('Report reply');
    await pressButton('Off topic');

    expect(
      await screen.findByText('That didn’t work. Please try again.'),
    ).toBeOnTheScreen();
  });

  it('marks a post for the moderator who hides it', async () => {
    await renderThread(await createModeratorDevice(server), threadId);

    await pressButton('Options for post by Theo');
    await pressButton('Hide reply');

    expect(await screen.findByText('Hidden')).toBeOnTheScreen();
    expect(screen.getByText(REPLY_BODY)).toBeOnTheScreen();
  });

  it('lets a moderator unhide a post', async () => {
    await moderator.requestJson('POST', `/posts/${replyId}/hide`);
    await renderThread(await createModeratorDevice(server), threadId);
    await screen.findByText('Hidden');

    await pressButton('Options for post by Theo');
    await pressButton('Unhide reply');

    await screen.findByText('No longer hidden');
    await expectTextToDisappear('Hidden');
  });
});
