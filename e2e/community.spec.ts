import { randomUUID } from 'node:crypto';

import chunk from 'lodash/chunk';
import range from 'lodash/range';

import { MAX_POSTS_PER_HOUR } from '@domain/community';

import { createSignedInClient, type ServerHandle } from '../dev/apiClient';
import { seedCommunity } from '../dev/seed/seedCommunity';

import {
  openCommunity,
  openPostMenu,
  openThread,
  sendReply,
} from './steps/community';
import { signIn } from './steps/signIn';
import { expect, test } from './support/fixtures';

/** Fills more than two of the server's pages. */
const POST_COUNT = 65;

/** Sends `posts` in order, from as many accounts as the rate limit requires. */
const createPosts = async (
  server: ServerHandle,
  path: string,
  posts: object[],
) => {
  for (const batch of chunk(posts, MAX_POSTS_PER_HOUR)) {
    const client = await createSignedInClient(server, { displayName: 'Theo' });
    for (const post of batch) {
      await client.requestJson('POST', path, { id: randomUUID(), ...post });
    }
  }
};

test('acceptance 11: offline, Community shows the connection message and disables posting', async ({
  page,
  context,
  server,
  email,
}) => {
  await signIn(page, server, email);

  await context.setOffline(true);
  await openCommunity(page);

  await expect(page.getByText('Community needs a connection.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New thread' })).toBeDisabled();
});

test('acceptance 12: a post that a moderator hides leaves another user’s open screen', async ({
  page,
  secondDevice,
  server,
  email,
}) => {
  const title = 'New here? Tell us what you play';
  const replyText = 'I am selling a road bike';
  await seedCommunity(server);
  await signIn(secondDevice, server, email);
  await openThread(secondDevice, title);
  await expect(secondDevice.getByText(replyText)).toBeVisible();
  await signIn(page, server, 'moderator@example.com');
  await openThread(page, title);

  await openPostMenu(page, 'Theo');
  await page.getByRole('button', { name: 'Hide reply' }).click();

  await expect(secondDevice.getByText(replyText)).toHaveCount(0);
  await expect(secondDevice.getByText('back after twelve years')).toBeVisible();
  await expect(page.getByText('Hidden', { exact: true })).toBeVisible();
});

test('scrolling the thread list loads every page', async ({
  page,
  server,
  email,
}) => {
  await createPosts(
    server,
    '/threads',
    range(POST_COUNT).map(index => ({
      title: `Tip ${index}`,
      body: 'Rotate.',
    })),
  );
  await signIn(page, server, email);
  await openCommunity(page);
  await page.getByText(`Tip ${POST_COUNT - 1}`).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Tip 0')).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test('a first reply to a long thread scrolls into view', async ({
  page,
  server,
  email,
}) => {
  const id = randomUUID();
  await createPosts(server, '/threads', [
    { id, title: 'Favourite cane', body: 'What is yours?' },
  ]);
  await createPosts(
    server,
    `/threads/${id}/posts`,
    range(POST_COUNT).map(index => ({ body: `Answer ${index}` })),
  );
  await signIn(page, server, email);
  await openThread(page, 'Favourite cane');

  await sendReply(page, 'Anything from the Var.');
  await page.getByLabel('Display name').fill('Low E');
  await page.getByRole('button', { name: 'Agree and post' }).click();

  await expect(
    page.getByRole('button', { name: 'Options for post by Low E' }),
  ).toBeInViewport();
});
