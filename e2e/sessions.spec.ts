import type { Page } from '@playwright/test';

import { addReed, closeReed, openReed } from './steps/reeds';
import { getTimer, playSession, startSession } from './steps/sessions';
import { expect, test } from './support/fixtures';

const LABEL = 'Box A #1';

const addReedWithTwoSteps = async (page: Page) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Break-in routines' }).click();
  await page.getByRole('button', { name: 'New routine' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Two days');
  for (const day of ['1', '2']) {
    await page.getByRole('button', { name: 'Add step' }).click();
    await page.getByRole('textbox', { name: 'Day' }).fill(day);
    await page.getByRole('textbox', { name: 'Minutes' }).fill('5');
    await page.getByRole('button', { name: 'Done' }).click();
  }
  await page.getByRole('button', { name: 'Save routine' }).click();
  await expect(page.getByRole('button', { name: 'Two days' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('tab', { name: 'Reeds' }).click();
  await addReed(page, LABEL, { routineName: 'Two days' });
};

const expectOnDetail = async (page: Page, text: string) => {
  await openReed(page, LABEL);
  await expect(
    page.getByText(text, { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await closeReed(page);
};

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-01-08T10:00Z' });
  await page.goto('/');
  await page
    .getByRole('button', { name: 'Continue without an account' })
    .click();
  await addReedWithTwoSteps(page);
});

test('acceptance 3: only one break-in step counts each day', async ({
  page,
}) => {
  await playSession(page, LABEL, { minutes: 5 });
  await expectOnDetail(page, 'Day 2 of 2, step 2 of 2');

  await playSession(page, LABEL, { minutes: 5 });
  await expectOnDetail(page, 'Day 2 of 2, step 2 of 2');
});

test('acceptance 4: the last step, on the next day, makes the reed active', async ({
  page,
}) => {
  await playSession(page, LABEL, { minutes: 5 });

  await page.clock.fastForward('24:00:00');
  await playSession(page, LABEL, { minutes: 5 });

  await expectOnDetail(page, 'Active');
});

test('acceptance 5: the timer counts the time that the app was closed', async ({
  page,
}) => {
  await page.clock.setFixedTime('2027-01-08T11:00:00Z');
  await startSession(page, LABEL);
  await page.clock.setFixedTime('2027-01-08T11:00:30Z');
  await expect(getTimer(page)).toHaveText('00:30');

  await page.goto('about:blank');
  await page.clock.setFixedTime('2027-01-08T11:02:30Z');
  await page.goto('/');

  await expect(getTimer(page)).toHaveText('02:30');
});

test('acceptance 9: the circle timer style shows a circular meter', async ({
  page,
}) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Circle' }).click();
  await page.getByRole('tab', { name: 'Reeds' }).click();

  await startSession(page, LABEL);

  const meter = page.getByRole('progressbar', { name: 'Step progress' });
  await expect(meter.locator('circle').first()).toBeVisible();
});
