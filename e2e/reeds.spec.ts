import type { Page } from '@playwright/test';

import { addReed, getReedRow } from './steps/reeds';
import {
  getTimer,
  playSession,
  rateAndStartNext,
  rateSession,
  stopSession,
} from './steps/sessions';
import { expect, test } from './support/fixtures';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const getNextReedCard = (page: Page, summary: string) =>
  page.getByRole('button', { name: `Up next: ${summary}` });

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-01-08T10:00Z' });
  await page.goto('/');
  await page
    .getByRole('button', { name: 'Continue without an account' })
    .click();
});

test('acceptance 1: without an account, a fresh install shows the empty message', async ({
  page,
}) => {
  await expect(
    page.getByText('No reeds yet – add your first reed.'),
  ).toBeVisible();
});

test('acceptance 2: a reed without a routine appears under Active', async ({
  page,
}) => {
  await addReed(page, 'Box A #1', { instrument: 'Tenor sax' });

  await expect(page.getByRole('heading')).toHaveText(['Reeds', 'Active']);
  await expect(getReedRow(page, 'Box A #1')).toContainText('Tenor sax');
});

test('acceptance 7: ratings of 2, 2, 3, 2, 2 give a retire hint', async ({
  page,
}) => {
  await addReed(page, 'Box A #1');

  for (const rating of [2, 2, 3, 2, 2]) {
    await expect(getReedRow(page, 'Box A #1')).not.toContainText(
      'Time to retire',
    );
    await playSession(page, 'Box A #1', { rating });
  }

  await expect(getReedRow(page, 'Box A #1')).toContainText('Time to retire');
});

test('a box is broken in over five days, and then Up next rotates through it', async ({
  page,
}) => {
  const labels = ['Box B #1', 'Box B #2', 'Box B #3'];

  const finishStep = async (minutes: number) => {
    await expect(getTimer(page)).toBeVisible();
    await page.clock.fastForward(minutes * MINUTE_MS);
    await stopSession(page);
  };

  await test.step('add the box', async () => {
    await page.getByRole('button', { name: 'Add reed' }).click();
    await page.getByRole('radio', { name: 'A whole box' }).click();
    await page.getByRole('textbox', { name: 'Box name' }).fill('Box B');
    for (let batchSize = 10; batchSize > labels.length; batchSize--) {
      await page
        .getByRole('button', { name: 'Decrease number of reeds' })
        .click();
    }
    await page.getByRole('button', { name: 'Break-in routine: None' }).click();
    await page.getByRole('button', { name: 'Create a routine' }).click();
    await page.getByRole('button', { name: 'Five gentle days' }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await expect(
      page.getByRole('button', { name: 'Break-in routine: Five gentle days' }),
    ).toBeVisible();
    await page.getByRole('button', { name: 'Save 3 reeds' }).click();
  });

  for (const [index, minutes] of [5, 7, 10, 15, 20].entries()) {
    await test.step(`break-in day ${index + 1}`, async () => {
      await expect(
        getNextReedCard(page, `Box B #1. Break-in day ${index + 1} of 5`),
      ).toBeVisible();
      await page.getByRole('button', { name: 'Start Box B #1' }).click();
      for (const nextLabel of labels.slice(1)) {
        await finishStep(minutes);
        await rateAndStartNext(page, 4, nextLabel);
      }
      await finishStep(minutes);
      await rateSession(page, 4);
      await page.clock.fastForward(DAY_MS);
    });
  }

  await expect(page.getByRole('heading')).toHaveText(['Reeds', 'Active']);
  for (const label of [...labels, labels[0]]) {
    await expect(
      getNextReedCard(page, `${label}. Rested longest`),
    ).toBeVisible();
    await playSession(page, label, { minutes: 30 });
    await page.clock.fastForward(DAY_MS);
  }
});
