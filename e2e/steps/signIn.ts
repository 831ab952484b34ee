import { expect, type Page } from '@playwright/test';

import type { ServerHandle } from '../../dev/apiClient';

/** Starts on the email screen. */
export const requestCode = async (page: Page, email: string) => {
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
};

/** Starts on the email screen, and ends when the code screen has closed. */
export const completeSignIn = async (
  page: Page,
  server: ServerHandle,
  email: string,
) => {
  await requestCode(page, email);
  const codeField = page.getByLabel('6-digit code');
  await codeField.fill(await server.takeLoginCode(email));
  await expect(codeField).toBeHidden();
};

/** Opens a fresh install, signs in from Welcome, and ends on Reeds. */
export const signIn = async (
  page: Page,
  server: ServerHandle,
  email: string,
) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in with email' }).click();
  await completeSignIn(page, server, email);
  await expect(page.getByRole('tab', { name: 'Reeds' })).toBeVisible();
};
