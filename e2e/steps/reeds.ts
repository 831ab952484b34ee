import { expect, type Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

/** The row of `label` on Reeds. */
export const getReedRow = (page: Page, label: string) =>
  page.getByRole('button', {
    name: new RegExp(`^${escapeRegExp(label)} .* sessions?\\b`),
  });

/** Chooses an existing routine in the Reed Editor. */
const chooseRoutine = async (page: Page, routineName: string) => {
  await page.getByRole('button', { name: 'Break-in routine:' }).click();
  await page.getByRole('radio', { name: routineName }).click();
};

/** Starts and ends on Reeds. */
export const addReed = async (
  page: Page,
  label: string,
  { instrument = 'Clarinet', routineName = '', notes = '' } = {},
) => {
  await page.getByRole('button', { name: 'Add reed' }).click();
  await page.getByRole('textbox', { name: 'Label' }).fill(label);
  await page.getByRole('radio', { name: instrument }).click();
  if (routineName) {
    await chooseRoutine(page, routineName);
  }
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
  await page.getByRole('button', { name: 'Save reed' }).click();
  await closeReed(page);
  await expect(getReedRow(page, label)).toBeVisible();
};

/** Goes from Reeds to Reed Detail. */
export const openReed = async (page: Page, label: string) => {
  await getReedRow(page, label).click();
  await expect(
    page.getByRole('heading', { name: label, exact: true }),
  ).toBeVisible();
};

/** Goes from Reed Detail to Reeds. */
export const closeReed = (page: Page) =>
  page.getByRole('button', { name: 'Back', exact: true }).click();
