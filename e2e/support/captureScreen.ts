import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { BUILD_DIRECTORY } from '../../dev/utils/paths';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const NARROW_VIEWPORT = { width: 320, height: 640 };

const VARIANTS = [
  { suffix: 'light', colorScheme: 'light', viewport: PHONE_VIEWPORT },
  { suffix: 'dark', colorScheme: 'dark', viewport: PHONE_VIEWPORT },
  { suffix: 'narrow', colorScheme: 'light', viewport: NARROW_VIEWPORT },
] as const;

/** Bounds the wait on a screen that never settles, such as a level meter. */
const MAX_SCREENSHOT_COUNT = 5;

const applyVariant = async (
  page: Page,
  { colorScheme, viewport }: (typeof VARIANTS)[number],
) => {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
};

/** Repeats until two images match, as the app re-renders asynchronously. */
const saveStableScreenshot = async (page: Page, filePath: string) => {
  let previousImage: Buffer | undefined;
  for (let count = 0; count < MAX_SCREENSHOT_COUNT; count++) {
    const image = await page.screenshot({
      path: filePath,
      animations: 'disabled',
    });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
};

const findSeriousViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The preview has no frames, so axe needs no extra page to merge results.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`),
    );
};

/**
 * Saves `build/screenshots/<name>-{light,dark,narrow}.png`. A serious or
 * critical accessibility violation fails the test without stopping it.
 */
export const captureScreen = async (page: Page, name: string) => {
  for (const variant of VARIANTS) {
    const fileName = `${name}-${variant.suffix}.png`;
    await applyVariant(page, variant);
    await saveStableScreenshot(
      page,
      path.join(BUILD_DIRECTORY, 'screenshots', fileName),
    );
    expect
      .soft(await findSeriousViolations(page), `accessibility of ${fileName}`)
      .toEqual([]);
  }
  await applyVariant(page, VARIANTS[0]);
};

export const captureWhenVisible = async (
  page: Page,
  text: string,
  name: string,
) => {
  await expect(
    page.getByText(text).filter({ visible: true }).first(),
  ).toBeVisible();
  await captureScreen(page, name);
};
