import { expect, type Page } from '@playwright/test';

import { openReed } from './reeds';

export const getRecordSwitch = (page: Page) =>
  page.getByRole('switch', { name: 'Record audio' });

/** The rows on Recordings whose subtitle holds `state`. */
export const getRecordingRows = (page: Page, state: string) =>
  page.getByRole('button', { name: new RegExp(`^(Play|Pause) .* · ${state}`) });

/** Turns recording on, and resolves once it has captured `durationSec`. */
export const recordAudio = async (page: Page, durationSec: number) => {
  await page.context().grantPermissions(['microphone']);
  await getRecordSwitch(page).click();
  await expect
    .poll(async () => {
      const text = await getRecordSwitch(page).innerText();
      const [, minutes, seconds] = /(\d\d):(\d\d)/.exec(text) ?? [];
      return Number(minutes) * 60 + Number(seconds);
    })
    .toBeGreaterThanOrEqual(durationSec);
};

/** Goes from Reeds to the Recordings tab of Reed Detail. */
export const openRecordingsTab = async (page: Page, reedLabel: string) => {
  await openReed(page, reedLabel);
  await page.getByRole('radio', { name: 'Recordings' }).click();
};

/** Goes from Reeds to the Recordings screen. */
export const openRecordings = async (page: Page, reedLabel: string) => {
  await openRecordingsTab(page, reedLabel);
  await page.getByRole('button', { name: 'All recordings' }).click();
  await expect(page.getByRole('slider', { name: 'Position' })).toBeVisible();
};

/** Loads the latest recording of `reedLabel` as side B. */
export const compareWithReed = async (page: Page, reedLabel: string) => {
  await page.getByRole('button', { name: 'Compare with another' }).click();
  await page.getByRole('button', { name: reedLabel }).first().click();
  await expect(page.getByRole('dialog')).toBeHidden();
};

/** Drags the waveform named `label` to `ratio` of its length. */
export const scrubWaveform = async (
  page: Page,
  label: string,
  ratio: number,
) => {
  const slider = page.getByRole('slider', { name: label });
  const width = await slider.evaluate(element => element.clientWidth);
  await slider.dragTo(slider, {
    sourcePosition: { x: 1, y: 24 },
    targetPosition: { x: width * ratio, y: 24 },
    steps: 5,
  });
};
