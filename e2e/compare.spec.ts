import { CHART_SERIES_COLORS } from '../src/theme/colors';

import { compareReeds } from './steps/compare';
import { addReed } from './steps/reeds';
import { playSession } from './steps/sessions';
import { expect, test } from './support/fixtures';

const RATINGS_BY_LABEL = { 'Box A #1': [3, 5, 5], 'Box A #2': [3, 2] };

test('acceptance 8: Compare shows both series and both averages', async ({
  page,
}) => {
  await page.goto('/');
  await page
    .getByRole('button', { name: 'Continue without an account' })
    .click();
  for (const [label, ratings] of Object.entries(RATINGS_BY_LABEL)) {
    await addReed(page, label);
    for (const rating of ratings) {
      await playSession(page, label, { rating });
    }
  }

  await compareReeds(page, Object.keys(RATINGS_BY_LABEL));

  const chart = page.getByRole('img', { name: 'Rating chart' });
  const getMarkers = (seriesIndex: number) =>
    chart.locator(
      `path[transform][stroke="${CHART_SERIES_COLORS.light[seriesIndex]}"]`,
    );
  await expect(chart).toHaveAccessibleName(
    'Rating chart. Box A #1: 3 ratings, average 4.3, first 3, latest 5. Box A #2: 2 ratings, average 2.5, first 3, latest 2.',
  );
  await expect(getMarkers(0)).toHaveCount(3);
  await expect(getMarkers(1)).toHaveCount(2);
  await expect(page.getByLabel('Average for Box A #1')).toHaveText('4.3');
  await expect(page.getByLabel('Average for Box A #2')).toHaveText('2.5');
});
