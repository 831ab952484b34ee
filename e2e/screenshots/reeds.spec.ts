import type { Page } from '@playwright/test';
import times from 'lodash/times';

import { clickButton } from '../steps/controls';
import { addReed, closeReed, getReedRow, openReed } from '../steps/reeds';
import { playSession } from '../steps/sessions';
import { openExportImport, pickSheet } from '../steps/spreadsheets';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const chooseOption = (page: Page, name: string) =>
  page.getByRole('radio', { name }).click();

const openDetailTab = async (page: Page, name: string) => {
  await chooseOption(page, name);
  await page
    .getByRole('heading', { name: 'Ratings' })
    .evaluate(heading => heading.scrollIntoView());
};

test('first reed', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Continue without an account');
  await expect(page.getByText('No reeds yet')).toBeVisible();
  await captureScreen(page, 'reeds-empty');

  await clickButton(page, 'Add reed');
  await clickButton(page, 'Save reed');
  await captureScreen(page, 'reed-editor-invalid');

  await page
    .getByRole('textbox', { name: 'Label' })
    .fill('Wednesday wind band spare reed');
  await clickButton(page, 'Use brand Vandoren');
  await clickButton(page, 'Use cut Traditional');
  await captureScreen(page, 'reed-editor-suggestions');

  await clickButton(page, 'Save reed');
  await expect(page.getByRole('heading', { name: 'Ratings' })).toBeVisible();
  await captureScreen(page, 'reed-detail-new');

  await closeReed(page);
  await captureScreen(page, 'reeds-long-label');
});

test('Reeds', async ({ page }) => {
  await page.goto('/?demo');
  await expect(getReedRow(page, 'Box B #2')).toBeVisible();
  await captureScreen(page, 'reeds');

  await getReedRow(page, 'Box B #2').dragTo(getReedRow(page, 'Box B #2'), {
    sourcePosition: { x: 250, y: 30 },
    targetPosition: { x: 50, y: 30 },
    steps: 10,
  });
  await expect(
    page.getByRole('button', { name: 'Hide actions' }),
  ).toBeVisible();
  await captureScreen(page, 'reeds-swipe');

  await clickButton(page, 'Retire');
  await chooseOption(page, 'Chipped');
  await captureScreen(page, 'reeds-retire');
  await clickButton(page, 'Close sheet');

  await clickButton(page, /^Retired, /);
  await getReedRow(page, 'Autumn #1').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reeds-retired');

  await clickButton(page, 'Search');
  await page.getByRole('searchbox').fill('Autumn');
  await captureScreen(page, 'reeds-search');

  await clickButton(page, 'Instrument');
  await captureScreen(page, 'reeds-filter');

  await chooseOption(page, 'Oboe');
  await captureScreen(page, 'reeds-no-match');

  await clickButton(page, 'Clear filters');
  await clickButton(page, 'Mouthpiece');
  await chooseOption(page, 'Otto Link 7');
  await expect(getReedRow(page, 'Java #1')).toBeVisible();
  await captureScreen(page, 'reeds-filtered');
});

test('Reed Detail', async ({ page }) => {
  await page.goto('/?demo');
  await openReed(page, 'Box A #4');
  await expect(page.getByRole('heading', { name: 'Life left' })).toBeVisible();
  await captureScreen(page, 'reed-detail');

  for (const tab of ['Setups', 'Recordings', 'Notes', 'History']) {
    await openDetailTab(page, tab);
    await captureScreen(page, `reed-detail-${tab.toLowerCase()}`);
  }

  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'reed-detail-history-end');

  await clickButton(page, /^Sanding/);
  await captureScreen(page, 'reed-adjustment');
});

for (const [label, state] of [
  ['Box B #2', 'breaking-in'],
  ['Java #1', 'retire-hint'],
  ['Autumn #1', 'retired'],
]) {
  test(`Reed Detail, ${state}`, async ({ page }) => {
    await page.goto('/?demo');
    await clickButton(page, 'Search');
    await page.getByRole('searchbox').fill(label);
    await openReed(page, label);
    await captureScreen(page, `reed-detail-${state}`);
  });
}

test('Reed Editor', async ({ page }) => {
  await page.goto('/?demo');
  await openReed(page, 'Box B #2');
  await clickButton(page, 'Edit reed');
  await clickButton(page, 'Delete reed');
  await captureScreen(page, 'reed-editor-delete');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Close');

  await clickButton(page, 'More actions');
  await clickButton(page, 'Add another like this');
  await captureScreen(page, 'reed-editor');

  await chooseOption(page, 'A whole box');
  await page.getByRole('textbox', { name: 'Box name' }).fill('Box C');
  await captureScreen(page, 'reed-editor-box');
});

test('Reeds with nothing left to play', async ({ page }) => {
  await page.clock.install({ time: '2027-01-08T10:00Z' });
  await page.goto('/?demo');
  await addReed(page, 'Blue thread', {
    instrument: 'Bassoon',
    routineName: 'Five gentle days',
  });
  await playSession(page, 'Blue thread', { minutes: 5 });
  await expect(page.getByText('Bassoon: all done for today')).toBeVisible();
  await captureScreen(page, 'reeds-done');

  await openReed(page, 'Blue thread');
  await captureScreen(page, 'reed-detail-one-session');
});

test('a reed with 200 sessions, and 300 retired reeds', async ({ page }) => {
  const formatDate = (dayIndex: number) =>
    new Date(Date.UTC(2024, 0, 1 + dayIndex)).toISOString().slice(0, 10);
  const retiredRows = times(300, index => {
    const date = formatDate(index);
    return `${date},Cane #${index + 1},Vandoren,600,3,${date}`;
  });
  const activeRows = times(200, index => {
    const rating = 5 - Math.floor((index % 7) / 4 + index / 150);
    return `${formatDate(300 + index)},Synthetic,Légère,45,${rating},`;
  });
  const header = 'Date,Reed,Brand,Minutes,Rating,Reed retired';

  await page.goto('/');
  await clickButton(page, 'Continue without an account');
  await openExportImport(page);
  await pickSheet(page, [header, ...retiredRows, ...activeRows].join('\n'));
  await clickButton(page, 'Continue');
  await clickButton(page, 'Clarinet');
  await clickButton(page, 'Import 500 sessions');
  await clickButton(page, 'See your reeds');

  await clickButton(page, 'Retired, 300 reeds');
  await expect(getReedRow(page, 'Cane #1')).toBeVisible();
  await captureScreen(page, 'reeds-large');

  await openReed(page, 'Synthetic');
  await captureScreen(page, 'reed-detail-large');
});

for (const [state, role, name] of [
  ['loading', 'progressbar', 'Loading'],
  ['error', 'button', 'Try again'],
] as const) {
  const captureState = async (page: Page, screenName: string) => {
    await expect(page.getByRole(role, { name })).toBeVisible();
    await captureScreen(page, `${screenName}-${state}`);
  };

  test(`Reeds and Reed Editor, ${state}`, async ({ page }) => {
    await page.goto('/');
    await expect(page.getByText('Continue without an account')).toBeVisible();
    await page.goto(`/#${state}`);
    await clickButton(page, 'Continue without an account');
    await captureState(page, 'reeds');

    await clickButton(page, 'Add reed');
    await captureState(page, 'reed-editor');
  });

  test(`Reed Detail, ${state}`, async ({ page }) => {
    await page.goto('/?demo');
    await expect(getReedRow(page, 'Box A #4')).toBeVisible();
    await page.goto(`/#${state}`);
    await getReedRow(page, 'Box A #4').click();
    await captureState(page, 'reed-detail');
  });
}
