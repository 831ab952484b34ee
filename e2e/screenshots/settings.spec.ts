import { clickButton, openTab } from '../steps/controls';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test.describe('with the demo journal', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/?demo');
    await openTab(page, 'Settings');
  });

  test('settings and retire rules', async ({ page }) => {
    await captureScreen(page, 'settings');
    await clickButton(page, /^Retire rules/);
    await captureScreen(page, 'retire-rules');
  });

  for (const accent of ['Green', 'Teal', 'Blue', 'Purple']) {
    test(`${accent} accent`, async ({ page }) => {
      await page.getByRole('radio', { name: accent }).click();
      await openTab(page, 'Reeds');
      await captureScreen(page, `accent-${accent.toLowerCase()}`);
    });
  }

  test('routines and their editor', async ({ page }) => {
    await clickButton(page, /^Break-in routines/);
    await captureScreen(page, 'routines');
    await clickButton(page, /^Five gentle days/);
    await captureScreen(page, 'routine-editor');
    await clickButton(page, 'Options for step 2');
    await captureScreen(page, 'routine-step-options');
    await clickButton(page, 'Edit');
    await page.getByLabel('Minutes').fill('500');
    await clickButton(page, 'Done');
    await captureScreen(page, 'routine-step-error');
  });

  test('setup', async ({ page }) => {
    await clickButton(page, /^Instruments & mouthpieces/);
    await captureScreen(page, 'setup');
    await clickButton(page, /^Buffet R13/);
    await captureScreen(page, 'setup-instrument');
  });
});

test('empty routines and setup', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Continue without an account');
  await openTab(page, 'Settings');
  await clickButton(page, /^Instruments & mouthpieces/);
  await captureScreen(page, 'setup-empty');
  await clickButton(page, 'Back');
  await clickButton(page, /^Break-in routines/);
  await captureScreen(page, 'routines-empty');
  await clickButton(page, 'New routine');
  await clickButton(page, 'Save routine');
  await captureScreen(page, 'routine-editor-errors');
});

test('recovery', async ({ page }) => {
  await page.addInitScript(() =>
    localStorage.setItem('databaseSchemaVersion', '1000'),
  );
  await page.goto('/');
  await expect(page.getByText('Your journal didn’t open')).toBeVisible();
  await captureScreen(page, 'recovery');
});
