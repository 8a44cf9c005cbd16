import path from 'node:path';
import { testEachState } from './catalogue';
import {
  COLOR_SCHEMES,
  expandViewport,
  setColorScheme,
  setViewport,
  SMALL_VIEWPORT,
  STANDARD_VIEWPORT,
} from './support/display';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots');

/** Removes what a phone does not have: the focus ring and the scroll offset of the page itself. */
function resetPage(page) {
  return page.evaluate(() => {
    document.activeElement.blur();
    document.body.scrollTo(0, 0);
    window.scrollTo(0, 0);
  });
}

async function captureColorSchemes(page, { width, height }, fileName) {
  for (const colorScheme of COLOR_SCHEMES) {
    await setColorScheme(page, colorScheme);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${width}x${height}`, colorScheme, fileName),
    });
  }
}

/** Writes `<size>/<colour scheme>/<name>.png`, and `<name>.full.png` where the screen scrolls. */
async function captureState(page, name) {
  await resetPage(page);
  for (const viewport of [STANDARD_VIEWPORT, SMALL_VIEWPORT]) {
    await setViewport(page, viewport);
    await captureColorSchemes(page, viewport, `${name}.png`);
    if (await expandViewport(page)) await captureColorSchemes(page, viewport, `${name}.full.png`);
  }
}

testEachState(captureState);
