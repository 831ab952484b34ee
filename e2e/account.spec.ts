import { addReed, getReedRow } from './steps/reeds';
import { playSession } from './steps/sessions';
import { completeSignIn, signIn } from './steps/signIn';
import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh install shows the empty message after sign-in', async ({
  page,
  server,
  email,
}) => {
  await signIn(page, server, email);

  await expect(
    page.getByText('No reeds yet – add your first reed.'),
  ).toBeVisible();
});

test('acceptance 10: a reed and a session added offline reach a second device', async ({
  page,
  secondDevice,
  context,
  server,
  email,
}) => {
  await signIn(page, server, email);
  await signIn(secondDevice, server, email);

  await context.setOffline(true);
  await addReed(page, 'Box A #1');
  await playSession(page, 'Box A #1');
  await expect(secondDevice.getByText('No reeds yet')).toBeVisible();
  await context.setOffline(false);

  await expect(getReedRow(secondDevice, 'Box A #1')).toContainText('1 session');
});

test('a journal started without an account comes back after signing out and in', async ({
  page,
  server,
  email,
}) => {
  await page.goto('/');
  await page
    .getByRole('button', { name: 'Continue without an account' })
    .click();
  await addReed(page, 'Box A #1');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await completeSignIn(page, server, email);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Back up and sign out' }).click();

  await page.getByRole('button', { name: 'Sign in with email' }).click();
  await completeSignIn(page, server, email);

  await expect(getReedRow(page, 'Box A #1')).toBeVisible();
});
