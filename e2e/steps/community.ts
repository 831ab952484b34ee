import type { Page } from '@playwright/test';

export const openCommunity = (page: Page) =>
  page.getByRole('tab', { name: 'Community' }).click();

/** Starts on any tab. */
export const openThread = async (page: Page, title: string) => {
  await openCommunity(page);
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('heading', { name: title }).waitFor();
};

export const openPostMenu = (page: Page, author: string) =>
  page.getByRole('button', { name: `Options for post by ${author}` }).click();

export const sendReply = async (page: Page, body: string) => {
  await page.getByRole('textbox', { name: 'Reply' }).fill(body);
  await page.getByRole('button', { name: 'Send reply' }).click();
};
