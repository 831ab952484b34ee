import type { Page } from '@playwright/test';

import type { ServerHandle } from '../../dev/apiClient';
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
import { completeSignIn, signIn } from '../steps/signIn';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name });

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
  await expect(
    page.getByRole('heading', { name: 'No recordings yet' }),
  ).toBeVisible();
  await captureScreen(page, 'recordings-empty');
});

const signInFromSettings = async (
  page: Page,
  server: ServerHandle,
  email: string,
) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Sign in').click();
  await completeSignIn(page, server, email);
  await page.getByRole('tab', { name: 'Reeds' }).click();
};

test('failed uploads', async ({ page, server, email }) => {
  await page.clock.install();
  await page.route('**/api/media/*', route => route.fulfill({ status: 503 }));
  await signInFromSettings(page, server, email);
  await openRecordings(page, 'Box A #2');

  await expect(async () => {
    await page.clock.fastForward('14:00');
    await expect(getButton(page, 'Retry')).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0] });

  await captureScreen(page, 'recordings-upload-failed');
});

test('a full audio backup', async ({ page, server, email }) => {
  await server.kill();
  await server.start({ MEDIA_QUOTA_BYTES: '4500000' });
  await signInFromSettings(page, server, email);
  await openRecordings(page, 'Box A #4');

  await expect(getRecordingRows(page, 'Audio backup is full')).toHaveCount(1);
  await captureScreen(page, 'recordings-quota');
});

/** Not `page.route`, which cannot deliver a part of a body. */
const stallDownloads = (page: Page, receivedBytes: number) =>
  page.evaluate(byteCount => {
    const originalFetch = window.fetch;
    const createStalledBody = () =>
      new ReadableStream({
        start: controller => controller.enqueue(new Uint8Array(byteCount)),
      });
    Object.assign(window, {
      fetch: async (url: string, options: RequestInit) =>
        url.includes('/media/')
          ? new Response(createStalledBody())
          : originalFetch(url, options),
    });
  }, receivedBytes);

test('downloading', async ({ page, secondDevice, server, email }) => {
  await signInFromSettings(page, server, email);
  await openRecordings(page, 'Box A #4');
  await expect(getRecordingRows(page, 'Backed up')).toHaveCount(3);
  await signIn(secondDevice, server, email);
  await openRecordings(secondDevice, 'Box A #4');
  await stallDownloads(secondDevice, 800_000);

  await getRecordingRows(secondDevice, 'Backed up').first().click();

  await expect(getRecordingRows(secondDevice, 'Downloading 40%')).toBeVisible();
  await captureScreen(secondDevice, 'recordings-downloading');
});
