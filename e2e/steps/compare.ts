import type { Page } from '@playwright/test';

/** Toggles each of `labels` in Compare's open picker, and closes it. */
export const toggleComparedReeds = async (page: Page, labels: string[]) => {
  for (const label of labels) {
    await page.getByRole('checkbox', { name: label }).click();
  }
  await page.getByRole('button', { name: 'Done', exact: true }).click();
};

/** Starts on any tab with no reed compared, and ends on Compare. */
export const compareReeds = async (page: Page, labels: string[]) => {
  await page.getByRole('tab', { name: 'Compare' }).click();
  await page.getByRole('button', { name: 'Choose reeds' }).click();
  await toggleComparedReeds(page, labels);
};
