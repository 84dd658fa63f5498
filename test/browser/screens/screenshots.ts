import { mkdir, writeFile } from 'node:fs/promises';

import { declareScreenTests, setColorScheme } from './screen-tests';
import { test } from '../support/fixtures';

const OUTPUT_DIRECTORY = new URL('../../../screenshots/', import.meta.url);
const COLOR_SCHEMES = ['light', 'dark'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
];

/** Repeats the capture until two consecutive images are identical. */
async function captureStableScreenshot(page, previousImage) {
  const image = await page.screenshot({ animations: 'disabled' });
  return previousImage?.equals(image) ? image : captureStableScreenshot(page, image);
}

for (const viewport of VIEWPORTS) {
  test.describe(`${viewport.width}`, () => {
    declareScreenTests(viewport, async (phone, stateName) => {
      for (const colorScheme of COLOR_SCHEMES) {
        await setColorScheme(phone, colorScheme);
        const image = await captureStableScreenshot(phone.page);

        const directory = new URL(`${viewport.width}-${colorScheme}/`, OUTPUT_DIRECTORY);
        await mkdir(directory, { recursive: true });
        await writeFile(new URL(`${stateName}.png`, directory), image);
      }
    });
  });
}
