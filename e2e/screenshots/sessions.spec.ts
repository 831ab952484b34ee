import type { Page } from '@playwright/test';

import { chooseRating, startSession, stopSession } from '../steps/sessions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

const captureWithText = async (page: Page, text: string, name: string) => {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, name);
};

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2027-01-08T16:00Z') });
  await page.goto('/?demo');
});

for (const timerStyle of ['bar', 'circle']) {
  test(`a break-in step with the ${timerStyle} meter`, async ({ page }) => {
    await openTab(page, 'Settings');
    await page.getByRole('radio', { name: timerStyle }).click();
    await openTab(page, 'Reeds');
    await startSession(page, 'Box B #2');

    await page.clock.fastForward('06:40');
    await captureWithText(page, 'counts at 8:00', `session-${timerStyle}`);
    await page.clock.fastForward('04:00');
    await captureWithText(page, ' over', `session-${timerStyle}-overtime`);
  });
}

test('an ordinary session', async ({ page }) => {
  await startSession(page, 'Box A #4');
  await page.clock.fastForward('24:00');
  await captureWithText(page, 'Started at', 'session');

  await pressButton(page, /^Mouthpiece:/);
  await captureWithText(page, 'Add mouthpiece', 'session-mouthpiece');
  await pressButton(page, 'Close sheet');

  await pressButton(page, 'Minimise');
  await captureWithText(page, 'Up next', 'session-minimised');
  await pressButton(page, 'Start session on Box B #2');
  await captureWithText(page, 'Stop current session?', 'session-replace');

  await pressButton(page, 'Keep playing');
  await page.clock.fastForward('14:00:00');
  await captureWithText(page, 'Fix end time', 'session-minimised-stale');
  await pressButton(page, 'Stop');
  await captureWithText(page, 'When did you stop?', 'session-stale');
});

test('wrapping up a break-in step', async ({ page }) => {
  await startSession(page, 'Box B #2');
  await page.clock.fastForward('10:12');
  await stopSession(page);
  await pressButton(page, 'Save session');
  await captureWithText(page, 'Choose a rating', 'wrap-up-unrated');

  await chooseRating(page, 4);
  await page
    .getByRole('textbox', { name: 'Notes' })
    .fill('Speaks more easily today, but the throat notes are still dull.');
  await captureWithText(page, 'Step 3 done', 'wrap-up');

  await pressButton(page, /Correct duration/);
  await captureWithText(page, 'How long did you play?', 'wrap-up-duration');
});

test('a second session on the day of a step', async ({ page }) => {
  await startSession(page, 'Box B #3');
  await page.clock.fastForward('03:00');
  await captureWithText(page, 'Today’s step is done', 'session-step-done');

  await stopSession(page);
  await chooseRating(page, 3);
  await captureWithText(page, 'Save and start Box B #2', 'wrap-up-next-reed');
});

test('the session editor', async ({ page }) => {
  await pressButton(page, /^Box B #3/);
  await pressButton(page, 'Add a session');
  await captureWithText(page, 'Tap a star', 'session-editor-new');
  await pressButton(page, 'Close');

  await pressButton(page, /^Yesterday · /);
  await captureWithText(page, 'Break-in session', 'session-editor');

  await page.getByLabel('Minutes').fill('2000');
  await pressButton(page, 'Save session');
  await captureWithText(page, 'up to 24 hours', 'session-editor-invalid');
});

test('alerts', async ({ page }) => {
  await openTab(page, 'Settings');
  await pressButton(page, /^Alerts/);
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await captureWithText(page, 'Notifications are off', 'alerts-denied');

  await page.context().grantPermissions(['notifications']);
  await pressButton(page, 'Turn on notifications');
  await expect(page.getByText('Notifications are off')).toBeHidden();
  await captureScreen(page, 'alerts');
});
