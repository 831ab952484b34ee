import { expect, type Page } from '@playwright/test';

/** The timer of the Session screen, or of the bar above the tabs. */
export const getTimer = (page: Page) => page.getByRole('timer');

/** Starts from the row of `reedLabel` on Reeds, and ends on Session. */
export const startSession = async (page: Page, reedLabel: string) => {
  await page
    .getByRole('button', { name: `Start session on ${reedLabel}`, exact: true })
    .click();
  await expect(page.getByRole('button', { name: 'Minimise' })).toBeVisible();
  await expect(getTimer(page)).toBeVisible();
};

/** Ends on Wrap-up. */
export const stopSession = async (page: Page) => {
  await page.getByRole('button', { name: 'Stop', exact: true }).click();
  await expect(
    page.getByRole('heading', { name: 'How did it play?' }),
  ).toBeVisible();
};

export const chooseRating = (page: Page, rating: number) =>
  page.getByRole('radio', { name: `${rating} star` }).click();

/** Saves Wrap-up, and ends on the screen that the session started from. */
export const rateSession = async (page: Page, rating: number, notes = '') => {
  await chooseRating(page, rating);
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
  await page.getByRole('button', { name: 'Save session' }).click();
  await expect(page.getByRole('heading', { name: 'Wrap-up' })).toBeHidden();
};

/** Saves Wrap-up, and ends on the Session of `nextReedLabel`. */
export const rateAndStartNext = async (
  page: Page,
  rating: number,
  nextReedLabel: string,
) => {
  await chooseRating(page, rating);
  await page
    .getByRole('button', {
      name: `Save and start ${nextReedLabel}`,
      exact: true,
    })
    .click();
  await expect(getTimer(page)).toBeVisible();
};

/** Starts, stops and rates. `minutes` needs `page.clock.install` beforehand. */
export const playSession = async (
  page: Page,
  reedLabel: string,
  { rating = 4, minutes = 0 } = {},
) => {
  await startSession(page, reedLabel);
  if (minutes > 0) {
    await page.clock.fastForward(minutes * 60_000);
  }
  await stopSession(page);
  await rateSession(page, rating);
};
