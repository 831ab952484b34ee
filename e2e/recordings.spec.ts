import type { Page } from '@playwright/test';

import {
  compareWithReed,
  getRecordingRows,
  getRecordSwitch,
  openRecordings,
  openRecordingsTab,
  recordAudio,
  scrubWaveform,
} from './steps/recordings';
import { addReed } from './steps/reeds';
import {
  getTimer,
  rateSession,
  startSession,
  stopSession,
} from './steps/sessions';
import { signIn } from './steps/signIn';
import { expect, test } from './support/fixtures';

const REED_LABEL = 'Box A #1';

const getPlayerStates = (page: Page) =>
  page.locator('audio').evaluateAll((players: HTMLAudioElement[]) =>
    players.map(({ currentTime, volume, paused }) => ({
      currentTime,
      volume,
      paused,
    })),
  );

/** Plays the loaded recording, and resolves to the SHA-256 of what sounded. */
const hashPlayedAudio = async (page: Page) => {
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  const player = page.locator('audio');
  await expect
    .poll(() =>
      player.evaluate(({ played }: HTMLAudioElement) => played.length),
    )
    .toBeGreaterThan(0);
  return player.evaluate(async ({ src }: HTMLAudioElement) => {
    const bytes = await (await fetch(src)).arrayBuffer();
    return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join();
  });
};

const startFirstSession = async (page: Page) => {
  await page.goto('/');
  await page
    .getByRole('button', { name: 'Continue without an account' })
    .click();
  await addReed(page, REED_LABEL);
  await startSession(page, REED_LABEL);
};

test('acceptance 6: with the microphone denied, the session runs without a recording', async ({
  page,
}) => {
  await startFirstSession(page);

  await getRecordSwitch(page).click();

  await expect(
    page.getByText('Microphone access off – enable in settings.'),
  ).toBeVisible();
  await expect(getRecordSwitch(page)).not.toBeChecked();
  await expect(getTimer(page)).not.toHaveText(await getTimer(page).innerText());
  await stopSession(page);
  await rateSession(page, 4);
  await openRecordingsTab(page, REED_LABEL);
  await expect(page.getByText('No recordings yet')).toBeVisible();
});

test('a recording is backed up, and a second device plays identical bytes', async ({
  page,
  secondDevice,
  server,
  email,
}) => {
  await signIn(page, server, email);
  await addReed(page, REED_LABEL);
  await startSession(page, REED_LABEL);
  await recordAudio(page, 3);
  await stopSession(page);
  await rateSession(page, 4);
  await openRecordings(page, REED_LABEL);
  await expect(getRecordingRows(page, 'Backed up')).toBeVisible();
  const expectedHash = await hashPlayedAudio(page);

  await signIn(secondDevice, server, email);
  await openRecordings(secondDevice, REED_LABEL);
  expect(await hashPlayedAudio(secondDevice)).toBe(expectedHash);

  await secondDevice.reload();
  await openRecordings(secondDevice, REED_LABEL);
  await secondDevice.context().setOffline(true);
  expect(await hashPlayedAudio(secondDevice)).toBe(expectedHash);
});

test('a recording survives the app being closed', async ({ page }) => {
  await startFirstSession(page);
  await recordAudio(page, 3);

  await page.reload();

  await stopSession(page);
  await expect(
    page.getByRole('button', { name: 'Play recording 1' }),
  ).toBeVisible();
});

test('A/B plays two reeds in step, with the louder one turned down', async ({
  page,
}) => {
  await page.goto('/?demo');
  await openRecordings(page, 'Box A #4');
  await compareWithReed(page, 'Box A #2');
  await scrubWaveform(page, 'Position in B', 0.2);
  await page.getByRole('button', { name: 'Play', exact: true }).click();

  await page.getByRole('radio', { name: 'Listen to B' }).click();

  await expect
    .poll(() => getPlayerStates(page))
    .toMatchObject([{ paused: false, volume: 0 }, { paused: false }]);
  const [first, second] = await getPlayerStates(page);
  // B was scrubbed to a fifth of its 45 s.
  expect(Math.abs(second.currentTime - first.currentTime - 9)).toBeLessThan(2);
  expect(second.volume).toBeGreaterThan(0);
  expect(second.volume).toBeLessThan(1);
});
