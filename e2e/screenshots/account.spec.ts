import type { Page } from '@playwright/test';

import { runQuery } from '../../dev/goServer/postgres';
import { clickButton, openTab } from '../steps/controls';
import { addReed } from '../steps/reeds';
import { completeSignIn, requestCode, signIn } from '../steps/signIn';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const EMAIL = 'player@example.com';

const reopenSettings = async (page: Page) => {
  await page.goto('/');
  await openTab(page, 'Settings');
};

/** A route handler that keeps its request pending. */
const stallRequest = () => {};

const captureState = async (
  page: Page,
  text: string | RegExp,
  name: string,
) => {
  await expect(page.getByText(text, { exact: true })).toBeVisible();
  await captureScreen(page, name);
};

test('sign-in', async ({ page, context, server }) => {
  await page.goto('/');
  await captureState(page, 'Reedwell', 'welcome');

  await clickButton(page, 'Sign in with email');
  await captureState(page, 'What’s your email?', 'sign-in-email');

  await context.setOffline(true);
  await requestCode(page, EMAIL);
  await captureState(page, 'Sign-in failed, try again.', 'sign-in-offline');

  await context.setOffline(false);
  await requestCode(page, EMAIL);
  await page.getByLabel('6-digit code').fill('481');
  await captureScreen(page, 'sign-in-code');

  const code = await server.takeLoginCode(EMAIL);
  await page
    .getByLabel('6-digit code')
    .fill(code === '481907' ? '481908' : '481907');
  await captureState(page, 'Sign-in failed, try again.', 'sign-in-wrong-code');
});

test('restore', async ({ page, secondDevice, context, server }) => {
  await secondDevice.goto('/?demo');
  await openTab(secondDevice, 'Settings');
  await clickButton(secondDevice, 'Sign in');
  await completeSignIn(secondDevice, server, EMAIL);
  await expect(
    secondDevice.getByText('Backed up', { exact: true }),
  ).toBeVisible();

  // Announces a second page, and leaves the request for it unanswered.
  await page.route('**/sync/pull?*', async route => {
    if (route.request().url().endsWith('since=0')) {
      const firstPage = await (await route.fetch()).json();
      await route.fulfill({ json: { ...firstPage, hasMore: true } });
    }
  });
  await page.goto('/');
  await clickButton(page, 'Sign in with email');
  await completeSignIn(page, server, EMAIL);
  await captureState(page, 'Restoring your journal', 'restore');

  await server.kill();
  await page.unrouteAll();
  await captureState(page, 'The restore was interrupted', 'restore-failed');

  await context.setOffline(true);
  await captureState(page, 'Waiting for a connection', 'restore-offline');
});

test('signing out and deleting the account', async ({
  page,
  context,
  server,
}) => {
  await signIn(page, server, EMAIL);
  await openTab(page, 'Settings');
  await captureState(page, 'Backed up', 'backup-complete');

  await clickButton(page, 'Delete account');
  await captureState(page, 'Delete your account?', 'delete-account');
  await clickButton(page, 'Cancel');

  await context.setOffline(true);
  await openTab(page, 'Reeds');
  await addReed(page, 'Box A #1');
  await openTab(page, 'Settings');
  await clickButton(page, /^Sign out/);
  await captureState(page, 'Sign out?', 'sign-out');

  await clickButton(page, 'Back up and sign out');
  await captureState(page, 'Not everything is backed up', 'sign-out-warning');
});

test('backup in progress', async ({ page, server }) => {
  await page.route('**/sync/pull?*', stallRequest);
  await page.goto('/?demo');
  await openTab(page, 'Settings');
  await captureState(page, 'Not backed up', 'backup-signed-out');

  await clickButton(page, 'Sign in');
  await completeSignIn(page, server, EMAIL);
  await clickButton(page, 'Continue while it restores');
  await captureState(page, 'Restoring…', 'backup-restoring');

  await page.route('**/sync/push', stallRequest);
  await page.unroute('**/sync/pull?*');
  await reopenSettings(page);
  await captureState(page, 'Syncing…', 'backup-syncing');

  await page.route('**/api/media/*', stallRequest);
  await page.unroute('**/sync/push');
  await reopenSettings(page);
  await expect(page.getByText(/^Last backup/)).toBeVisible();
  await captureState(page, /^\d+ recordings waiting$/, 'backup-waiting');
});

test('a rejected record', async ({ page, server }) => {
  await page.route('**/sync/push', route => {
    const [{ id }] = route.request().postDataJSON().changes.reeds;
    const rejected = [{ table: 'reeds', id, reason: 'label is invalid' }];
    return route.fulfill({ json: { rejected } });
  });
  await signIn(page, server, EMAIL);
  await addReed(page, 'Box A #1');
  await openTab(page, 'Settings');
  await captureState(page, '1 change couldn’t be backed up', 'backup-rejected');
});

test('backup problems', async ({ page, context, server }) => {
  await signIn(page, server, EMAIL);
  await context.setOffline(true);
  await addReed(page, 'Box A #1');
  await openTab(page, 'Settings');
  await captureState(page, 'Offline', 'backup-offline');

  await server.kill();
  await context.setOffline(false);
  await captureState(page, 'Backup failed', 'backup-failed');

  await runQuery(server.environment.DATABASE_URL, 'DELETE FROM auth_sessions');
  await server.start();
  await reopenSettings(page);
  await captureState(page, 'Sign-in needed', 'backup-sign-in-needed');

  await clickButton(page, 'Sign in');
  await requestCode(page, 'other@example.com');
  await page
    .getByLabel('6-digit code')
    .fill(await server.takeLoginCode('other@example.com'));
  await captureState(page, 'Replace this journal?', 'sign-in-other-account');
});

test('an account that the server lost', async ({ page, server }) => {
  await signIn(page, server, EMAIL);
  await addReed(page, 'Box A #1');
  await openTab(page, 'Settings');
  await expect(page.getByText('Backed up', { exact: true })).toBeVisible();
  await runQuery(server.environment.DATABASE_URL, 'TRUNCATE accounts CASCADE');
  await reopenSettings(page);

  await clickButton(page, 'Sign in');
  await requestCode(page, EMAIL);
  await page.getByLabel('6-digit code').fill(await server.takeLoginCode(EMAIL));
  await captureState(page, 'Back up this journal?', 'sign-in-lost-account');
});
