import { clickButton, openTab } from '../steps/controls';
import { chooseRating, startSession, stopSession } from '../steps/sessions';
import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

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
    await captureWhenVisible(page, 'counts at 8:00', `session-${timerStyle}`);
    await page.clock.fastForward('04:00');
    await captureWhenVisible(page, ' over', `session-${timerStyle}-overtime`);
  });
}

test('an ordinary session', async ({ page }) => {
  await startSession(page, 'Box A #4');
  await page.clock.fastForward('24:00');
  await captureWhenVisible(page, 'Started at', 'session');

  await clickButton(page, /^Mouthpiece:/);
  await captureWhenVisible(page, 'Add mouthpiece', 'session-mouthpiece');
  await clickButton(page, 'Close sheet');

  await clickButton(page, 'Minimise');
  await captureWhenVisible(page, 'Up next', 'session-minimised');
  await clickButton(page, 'Start session on Box B #2');
  await captureWhenVisible(page, 'Stop current session?', 'session-replace');

  await clickButton(page, 'Keep playing');
  await page.clock.fastForward('14:00:00');
  await captureWhenVisible(page, 'Fix end time', 'session-minimised-stale');
  await clickButton(page, 'Stop');
  await captureWhenVisible(page, 'When did you stop?', 'session-stale');
});

test('wrapping up a break-in step', async ({ page }) => {
  await startSession(page, 'Box B #2');
  await page.clock.fastForward('10:12');
  await stopSession(page);
  await clickButton(page, 'Save session');
  await captureWhenVisible(page, 'Choose a rating', 'wrap-up-unrated');

  await chooseRating(page, 4);
  await page
    .getByRole('textbox', { name: 'Notes' })
    .fill('Speaks more easily today, but the throat notes are still dull.');
  await captureWhenVisible(page, 'Step 3 done', 'wrap-up');

  await clickButton(page, /Correct duration/);
  await captureWhenVisible(page, 'How long did you play?', 'wrap-up-duration');
});

test('a second session on the day of a step', async ({ page }) => {
  await startSession(page, 'Box B #3');
  await page.clock.fastForward('03:00');
  await captureWhenVisible(page, 'Today’s step is done', 'session-step-done');

  await stopSession(page);
  await chooseRating(page, 3);
  await captureWhenVisible(
    page,
    'Save and start Box B #2',
    'wrap-up-next-reed',
  );
});

test('the session editor', async ({ page }) => {
  await clickButton(page, /^Box B #3/);
  await clickButton(page, 'Add a session');
  await captureWhenVisible(page, 'Tap a star', 'session-editor-new');
  await clickButton(page, 'Close');

  await clickButton(page, /^Yesterday · /);
  await captureWhenVisible(page, 'Break-in session', 'session-editor');

  await page.getByLabel('Minutes').fill('2000');
  await clickButton(page, 'Save session');
  await captureWhenVisible(page, 'up to 24 hours', 'session-editor-invalid');
});

test('alerts', async ({ page }) => {
  await openTab(page, 'Settings');
  await clickButton(page, /^Alerts/);
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await captureWhenVisible(page, 'Notifications are off', 'alerts-denied');

  await page.context().grantPermissions(['notifications']);
  await clickButton(page, 'Turn on notifications');
  await expect(page.getByText('Notifications are off')).toBeHidden();
  await captureScreen(page, 'alerts');
});
