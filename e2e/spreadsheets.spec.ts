import { readFile } from 'node:fs/promises';

import { clickButton } from './steps/controls';
import { getReedRow } from './steps/reeds';
import { openExportImport, pickSheet } from './steps/spreadsheets';
import { expect, test } from './support/fixtures';

const OWN_SHEET = `My reeds
Date;Reed;Minutes;Rating
03/04/2024;Légère;45;4
05/04/2024;Légère;12,5;5`;

test('a player’s own sheet goes in, and its export adds nothing twice', async ({
  page,
}) => {
  await page.goto('/');
  await clickButton(page, 'Continue without an account');

  await openExportImport(page);
  await pickSheet(page, OWN_SHEET);
  await clickButton(page, 'Continue');
  await clickButton(page, /^Day first/);
  await clickButton(page, 'Tenor sax');
  await clickButton(page, 'Import 2 sessions');
  await clickButton(page, 'See your reeds');
  await expect(getReedRow(page, 'Légère')).toContainText('2 sessions');

  await openExportImport(page);
  const download = page.waitForEvent('download');
  await clickButton(page, 'Export 2 sessions');
  const exportedBytes = await readFile(await (await download).path());
  expect(exportedBytes.toString()).toContain(
    '2024-04-05,12:00:00,Légère,,12.5,5,Tenor sax',
  );

  await pickSheet(page, exportedBytes);
  await clickButton(page, 'Continue');
  await expect(
    page.getByRole('radio', { name: 'Already there: 2' }),
  ).toBeChecked();
});
