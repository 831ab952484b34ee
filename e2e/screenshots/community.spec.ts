import { randomUUID } from 'node:crypto';

import { MAX_POSTS_PER_HOUR } from '@domain/community';

import { createSignedInClient } from '../../dev/apiClient';
import { seedCommunity } from '../../dev/seed/seedCommunity';
import {
  openCommunity,
  openPostMenu,
  openThread,
  sendReply,
} from '../steps/community';
import { clickButton } from '../steps/controls';
import { signIn } from '../steps/signIn';
import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const THREAD_TITLE = 'Only three good reeds in a box of ten';

test('reading and searching while signed out', async ({ page, server }) => {
  await seedCommunity(server);
  await page.goto('/?demo');
  await openCommunity(page);
  await captureWhenVisible(page, THREAD_TITLE, 'community');
  await openThread(page, 'How do you keep mould out of a reed case?');
  await captureScreen(page, 'thread-signed-out');
  await clickButton(page, 'Back');
  await clickButton(page, 'Search');
  await page.getByRole('searchbox').fill('ligature');
  await captureWhenVisible(page, 'No threads found', 'community-no-results');
  await clickButton(page, 'Ask the community');
  await captureScreen(page, 'composer-signed-out');
});

test('the list without threads', async ({ page, context }) => {
  await page.goto('/?demo');
  await page.getByRole('tab', { name: 'Community' }).waitFor();
  await context.setOffline(true);
  await openCommunity(page);
  await captureScreen(page, 'community-offline');

  await page.route('**/api/threads*', route => route.abort());
  await context.setOffline(false);
  await captureWhenVisible(page, 'That didn’t load', 'community-error');

  // A route that is never fulfilled keeps the request pending.
  await page.route('**/api/threads*', () => {});
  await clickButton(page, 'Try again');
  await captureScreen(page, 'community-loading');

  await page.unrouteAll();
  await page.reload();
  await openCommunity(page);
  await captureWhenVisible(page, 'No threads yet', 'community-empty');
});

test('a first post', async ({ page, context, server, email }) => {
  await signIn(page, server, email);
  await openCommunity(page);
  await clickButton(page, 'New thread');
  await clickButton(page, 'Post thread');
  await captureScreen(page, 'composer-errors');
  await page.getByLabel('Title').fill('Reeds warping in a dry flat');
  await page
    .getByLabel('Message')
    .fill('Since the heating came on, half my case has wavy tips. What helps?');
  await captureScreen(page, 'composer');
  await clickButton(page, 'Post thread');
  await page.getByLabel('Display name').fill('Low E');
  await captureScreen(page, 'composer-display-name');
  await clickButton(page, 'Agree and post');
  await expect(page.getByText('No replies yet')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'thread-offline');
});

test('reporting and blocking', async ({ page, server }) => {
  await seedCommunity(server);
  await signIn(page, server, 'priya@example.com');
  await openThread(page, THREAD_TITLE);
  await captureScreen(page, 'thread');
  await openPostMenu(page, 'Theo');
  await captureScreen(page, 'thread-post-options');
  await clickButton(page, 'Report reply');
  await captureScreen(page, 'thread-report');
  await clickButton(page, 'Off topic');

  await openPostMenu(page, 'Theo');
  await clickButton(page, 'Block Theo');
  await clickButton(page, 'Block');
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('Blocked authors').scrollIntoViewIfNeeded();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'settings-community');
  await clickButton(page, 'Blocked authors');
  await captureWhenVisible(page, 'Unblock', 'blocked-authors');
  await clickButton(page, 'Unblock Theo');
  await captureWhenVisible(page, 'Nobody is blocked', 'blocked-authors-empty');
});

test('the rate limit and a removed thread', async ({ page, server, email }) => {
  const client = await createSignedInClient(server, {
    email,
    displayName: 'Contrabassoon enthusiast of Aberystwyth',
  });
  const threadId = randomUUID();
  await client.requestJson('POST', '/threads', {
    id: threadId,
    title: 'A diary of one reed',
    body: 'I will post how it plays each day.',
  });
  for (let day = 1; day < MAX_POSTS_PER_HOUR; day++) {
    await client.requestJson('POST', `/threads/${threadId}/posts`, {
      id: randomUUID(),
      body: `Day ${day}: a little freer than yesterday.`,
    });
  }
  await signIn(page, server, email);
  await openThread(page, 'A diary of one reed');
  await sendReply(page, 'Day 10: ready for the concert.');
  await captureWhenVisible(page, 'You can post again', 'thread-rate-limited');
  await client.requestJson('DELETE', `/posts/${threadId}`);
  await captureWhenVisible(page, 'isn’t available', 'thread-removed');
});

test('moderating', async ({ page, server }) => {
  await seedCommunity(server);
  await signIn(page, server, 'moderator@example.com');
  await openThread(page, THREAD_TITLE);
  await page.getByRole('button', { name: 'Options for post' }).first().click();
  await clickButton(page, 'Hide thread');
  await captureWhenVisible(page, 'Replies are off.', 'thread-hidden');
  await clickButton(page, 'Back');
  await captureScreen(page, 'community-moderator');
  await clickButton(page, 'Reports');
  await captureWhenVisible(page, 'Off topic', 'reports');
  await clickButton(page, 'Dismiss');
  await captureWhenVisible(page, 'Nothing to review', 'reports-empty');
});
