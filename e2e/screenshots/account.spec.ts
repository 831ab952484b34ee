import type { Page } from '@playwright/test';

import { runQuery } from '../../dev/goServer/postgres';
import { addReed } from '../steps/reeds';
import { completeSignIn, requestCode, signIn } from '../steps/signIn';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const EMAIL = 'player@example.com';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

const captureState = async (page: Page, text: string, name: string) => {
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
  await page.reload();
  await openTab(page, 'Settings');
  await captureState(page, 'Sign-in needed', 'backup-sign-in-needed');

  await clickButton(page, 'Sign in');
  await requestCode(page, 'other@example.com');
  await page
    .getByLabel('6-digit code')
    .fill(await server.takeLoginCode('other@example.com'));
  await captureState(page, 'Replace this journal?', 'sign-in-other-account');
});
