import { addReed } from '../steps/reeds';
import { playSession } from '../steps/sessions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('Journal', async ({ page }) => {
  await page.goto('/?demo');
  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByText('Your mouthpieces')).toBeVisible();
  await captureScreen(page, 'journal');

  await page
    .getByText('How long your reeds last')
    .evaluate(heading => heading.scrollIntoView());
  await captureScreen(page, 'journal-makes');

  await page.getByRole('radio', { name: 'Sessions' }).click();
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  await captureScreen(page, 'journal-sessions');

  await page.getByRole('searchbox').fill('BUZZY');
  await expect(page.getByText('Thin and buzzy').nth(3)).toBeVisible();
  await captureScreen(page, 'journal-search');

  await page.getByRole('searchbox').fill('%');
  await expect(page.getByText('No sessions match')).toBeVisible();
  await captureScreen(page, 'journal-no-match');

  await page.getByRole('button', { name: 'Show all sessions' }).click();
  await page.getByRole('checkbox', { name: 'Needs rating' }).click();
  await captureScreen(page, 'journal-needs-rating');
});

test('first session in the Journal', async ({ page }) => {
  await page.clock.install({ time: '2027-01-08T10:00Z' });
  await page.goto('/');
  await page
    .getByRole('button', { name: 'Continue without an account' })
    .click();
  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await captureScreen(page, 'journal-empty');

  await page.getByRole('tab', { name: 'Reeds' }).click();
  await addReed(page, 'Box A #1');
  await playSession(page, 'Box A #1', { minutes: 12 });
  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByText('No brand')).toBeVisible();
  await captureScreen(page, 'journal-one-session');
});
