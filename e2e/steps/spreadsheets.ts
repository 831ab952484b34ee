import type { Page } from '@playwright/test';

export const openExportImport = async (page: Page) => {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Export and import' }).click();
};

/** Presses the current step's button for picking a file, and picks `content`. */
export const pickSheet = async (page: Page, content: string | Buffer) => {
  const fileChooser = page.waitForEvent('filechooser');
  await page
    .getByRole('button', { name: /Import a spreadsheet|another file/ })
    .click();
  await (
    await fileChooser
  ).setFiles({
    name: 'Reed log.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
};
