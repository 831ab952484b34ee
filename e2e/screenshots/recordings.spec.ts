import type { Page } from '@playwright/test';

import {
  compareWithReed,
  getRecordingRows,
  getRecordSwitch,
  openRecordings,
  openRecordingsTab,
  recordAudio,
  scrubWaveform,
} from '../steps/recordings';
import { startSession, stopSession } from '../steps/sessions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const getButton = (page: Page, name: string) => page.getByRole('button', { name });

test.beforeEach(async ({ page }) => {
  await page.goto('/?demo');
});

test('recording, then its Wrap-up', async ({ page }) => {
  await startSession(page, 'Box B #2');
  await recordAudio(page, 6);
  await captureScreen(page, 'recording-running');

  await stopSession(page);
  await expect(getButton(page, 'Play recording 1')).toBeVisible();
  await captureScreen(page, 'recording-wrap-up');
});

test('a denied microphone', async ({ page }) => {
  await startSession(page, 'Box A #4');
  await getRecordSwitch(page).click();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'recording-denied');
});

test('the Recordings tab of a reed', async ({ page }) => {
  await openRecordingsTab(page, 'Box A #4');
  await getButton(page, 'All recordings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'recordings-tab');
});

test('one recording, A/B and a blind test', async ({ page }) => {
  await openRecordings(page, 'Box A #4');
  await scrubWaveform(page, 'Position', 0.4);
  await captureScreen(page, 'recordings-list');

  await compareWithReed(page, 'Box A #2');
  await scrubWaveform(page, 'Position in B', 0.4);
  await captureScreen(page, 'recordings-ab');

  await page.getByRole('switch', { name: 'Blind test' }).click();
  await captureScreen(page, 'recordings-blind');

  await getButton(page, 'I prefer X').click();
  await captureScreen(page, 'recordings-blind-result');

  await getButton(page, 'Change B').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'recordings-picker');
});

test('deleting the last recording', async ({ page }) => {
  await openRecordings(page, 'Box A #2');
  await getButton(page, 'Options for').click();
  await captureScreen(page, 'recordings-menu');

  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete recording').click();
  await expect(page.getByRole('heading', { name: 'No recordings yet' })).toBeVisible();
  await captureScreen(page, 'recordings-empty');
});
