import { compareReeds, toggleComparedReeds } from '../steps/compare';
import { addReed } from '../steps/reeds';
import { playSession } from '../steps/sessions';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const LONG_LABELS = [
  'Wednesday wind band spare reed',
  'Mozart concerto audition no. 2',
  'Outdoor summer bandstand reeds',
  'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWW',
];

test('Compare', async ({ page }) => {
  await page.goto('/?demo');
  await page.getByRole('tab', { name: 'Compare' }).click();
  await expect(page.getByRole('img', { name: 'Rating chart' })).toBeVisible();
  await captureScreen(page, 'compare');

  await page.getByRole('button', { name: 'Change reeds' }).click();
  await expect(page.getByRole('checkbox', { name: 'Box B #3' })).toBeVisible();
  await captureScreen(page, 'compare-picker');

  await toggleComparedReeds(page, ['Box B #3']);
  await page.getByRole('radio', { name: 'By date' }).click();
  await captureScreen(page, 'compare-by-date');

  await page.getByRole('button', { name: 'Instrument', exact: true }).click();
  await page.getByRole('radio', { name: 'Yamaha 62' }).click();
  await expect(page.getByText('No sessions match')).toBeVisible();
  await captureScreen(page, 'compare-no-match');
});

test('first comparison', async ({ page }) => {
  await page.goto('/');
  await page
    .getByRole('button', { name: 'Continue without an account' })
    .click();
  await page.getByRole('tab', { name: 'Compare' }).click();
  await expect(page.getByText('It takes two reeds')).toBeVisible();
  await captureScreen(page, 'compare-no-reeds');

  await page.getByRole('tab', { name: 'Reeds' }).click();
  for (const label of LONG_LABELS) {
    await addReed(page, label);
  }
  await playSession(page, LONG_LABELS[1], { rating: 4 });
  await playSession(page, LONG_LABELS[2], { rating: 3 });
  await page.getByRole('tab', { name: 'Compare' }).click();
  await expect(page.getByText('Which reed plays best?')).toBeVisible();
  await captureScreen(page, 'compare-none-chosen');

  await compareReeds(page, LONG_LABELS.slice(0, 1));
  await expect(page.getByText('No ratings yet')).toBeVisible();
  await captureScreen(page, 'compare-one-unrated');

  await page.getByRole('button', { name: 'Change reeds' }).click();
  await toggleComparedReeds(page, LONG_LABELS.slice(1));
  await page
    .getByText('Latest recording')
    .evaluate(header => header.scrollIntoView());
  await captureScreen(page, 'compare-long-labels');
});
