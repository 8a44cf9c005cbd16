import { expect } from '@playwright/test';
import colors from '@/constants/colors.json';

export const COLOR_SCHEMES = ['light', 'dark'];
export const STANDARD_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };

/** The first frame delivers `onLayout`, and the second paints what it changed. */
function waitForLayout(page) {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

export async function setColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const themeScope = page.locator('[style*="--background"]').first();
  await expect(themeScope).toHaveCSS('--background', colors[colorScheme].background);
  await waitForLayout(page);
}

export async function setViewport(page, viewport) {
  await page.setViewportSize(viewport);
  await waitForLayout(page);
}

/** Makes the viewport tall enough to show all scrolled content. Resolves to whether it had to. */
export async function expandViewport(page) {
  const overflowHeight = await page.evaluate(() => {
    const root = document.querySelector('[role="alertdialog"]') ?? document;
    const overflowHeights = [...root.querySelectorAll('div')]
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
  if (overflowHeight === 0) return false;

  const { width, height } = page.viewportSize();
  await setViewport(page, { width, height: height + overflowHeight });
  return true;
}

/**
 * Approximates a 200% system text size for the text that is mounted now. The browser has no such
 * setting and ignores `maxFontSizeMultiplier`, so each cap is read from the React tree. Layouts
 * that depend on `fontScale` do not change.
 */
export async function doubleTextSize(page) {
  await page.evaluate(() => {
    function getScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return 2;
    }

    // Nested text inherits its size, so every size is read before any is written.
    const updates = [...document.querySelectorAll('[dir], [dir] span')].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scaleLength = (length) =>
        length === 'normal' ? length : `${parseFloat(length) * getScale(element)}px`;
      return [element, { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) }];
    });
    for (const [element, style] of updates) Object.assign(element.style, style);
  });
  await waitForLayout(page);
}
