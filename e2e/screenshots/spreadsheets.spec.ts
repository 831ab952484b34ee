import { clickButton } from '../steps/controls';
import { openExportImport, pickSheet } from '../steps/spreadsheets';
import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { test } from '../support/fixtures';

const OWN_SHEET = `Spring reeds
Date,Name,Played,Stars,Comments,Weather
03/04/2024,Légère European,45 min,4,"Warm, a little stuffy",Dry
04/04/2024,Blue box #1,1:15,5,Best so far,Rain
05/04/2024,Blue box #2,20,3,,Rain
06/04/2024,Blue box #1,30,8,,Dry
07/04/2024,Blue box #2,25,,,Dry
Total,,195,,,`;

test('export and import', async ({ page }) => {
  await page.goto('/?demo');
  await openExportImport(page);
  await captureScreen(page, 'export-import');
});

test.describe('in an empty app', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await clickButton(page, 'Continue without an account');
    await openExportImport(page);
  });

  test('import steps', async ({ page }) => {
    await captureScreen(page, 'export-import-empty');
    await pickSheet(page, OWN_SHEET);
    await captureWhenVisible(
      page,
      'Choose a column for',
      'import-match-incomplete',
    );
    await clickButton(page, 'Played, left out');
    await captureScreen(page, 'import-match-options');
    await page.getByRole('radio', { name: 'Minutes' }).click();
    await captureScreen(page, 'import-match');
    await clickButton(page, 'Continue');
    await captureWhenVisible(page, 'Which date is', 'import-question-date');
    await clickButton(page, /^Day first/);
    await captureWhenVisible(page, 'How long is', 'import-question-duration');
    await clickButton(page, /^Hours and minutes/);
    await captureWhenVisible(
      page,
      'Which instrument?',
      'import-question-instrument',
    );
    await clickButton(page, 'Clarinet');
    await captureWhenVisible(page, 'Line 6', 'import-preview-unreadable');
    await page.getByRole('radio', { name: 'To add' }).click();
    await captureScreen(page, 'import-preview');
    await clickButton(page, 'Import 4 sessions');
    await captureWhenVisible(page, 'It’s in your journal', 'import-done');
    await pickSheet(page, 'Reed,Instrument\nBlue box #1,Clarinet');
    await clickButton(page, 'Continue');
    await captureWhenVisible(
      page,
      'Nothing to add',
      'import-preview-nothing-new',
    );
  });

  test('import progress', async ({ page }) => {
    await page.evaluate(
      'File.prototype.arrayBuffer = () => new Promise(() => {}); null',
    );
    await pickSheet(page, OWN_SHEET);
    await captureWhenVisible(page, 'Reading your sheet', 'import-progress');
  });

  test('import refusals', async ({ page }) => {
    const refusals = [
      ['encoding', 'Save it as UTF-8', Buffer.from(OWN_SHEET, 'latin1')],
      ['header', 'No column names', '1,2,3'],
      ['empty', 'This sheet is empty', '\n'],
      ['quote', 'stray quotation mark', 'Reed\n"A\nB'],
      ['rows', 'too long', 'Reed\n'.repeat(100_002)],
      ['size', 'too large', Buffer.alloc(20_000_001)],
    ] as const;
    for (const [name, text, content] of refusals) {
      await pickSheet(page, content);
      await captureWhenVisible(page, text, `import-refusal-${name}`);
    }
  });
});
