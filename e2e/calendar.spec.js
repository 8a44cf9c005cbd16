import { expect, test } from '@playwright/test';
import { openApp } from './support/app';

const SWIPE_STEP_COUNT = 4;
const SWIPE_STEP_SECONDS = 0.03;

/** Playwright has no swipe of its own, so the touches go through the DevTools protocol. */
async function swipeGrid(page, direction) {
  const [startX, endX] = direction === 'right' ? [50, 340] : [340, 50];
  const session = await page.context().newCDPSession(page);
  // Explicit timestamps give the swipe the same velocity on a busy machine.
  let timestamp = Date.now() / 1000;
  function dispatchTouch(type, touchPoints) {
    timestamp += SWIPE_STEP_SECONDS;
    return session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  }

  await dispatchTouch('touchStart', [{ x: startX, y: 250 }]);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const x = startX + ((endX - startX) * step) / SWIPE_STEP_COUNT;
    await dispatchTouch('touchMove', [{ x, y: 250 }]);
  }
  await dispatchTouch('touchEnd', []);
  await session.detach();
}

const expectMonth = (page, name) => expect(page.getByRole('heading', { name })).toBeVisible();

test.describe('swiping a treatment that started in December', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, '/calendar?sample=ten-nights');
    // Chromium would otherwise also take a swipe as its own Back gesture.
    await page.addStyleTag({ content: 'html, body { overscroll-behavior-x: none }' });
    await expectMonth(page, 'January 2027');
  });

  test('shows the previous month without opening the night under the finger', async ({ page }) => {
    await swipeGrid(page, 'right');

    await expectMonth(page, 'December 2026');
    await expect(page).toHaveURL(/\/calendar/);
  });

  test('stops at the first month', async ({ page }) => {
    await swipeGrid(page, 'right');
    await expectMonth(page, 'December 2026');

    await swipeGrid(page, 'right');
    await swipeGrid(page, 'left');

    await expectMonth(page, 'January 2027');
  });

  test('stops at the current month', async ({ page }) => {
    await swipeGrid(page, 'left');
    await swipeGrid(page, 'right');

    await expectMonth(page, 'December 2026');
  });
});

test('tells dry, wet and unrecorded nights apart by glyph, not by colour alone', async ({
  page,
}) => {
  await openApp(page, '/calendar?sample=ten-nights');
  const getGlyphs = (state) =>
    page
      .getByRole('button', { name: new RegExp(`January, ${state}`) })
      .first()
      .locator('svg');

  await expect(getGlyphs('dry')).toHaveClass(/lucide-sun/);
  await expect(getGlyphs('wet')).toHaveClass(/lucide-droplet/);
  await expect(getGlyphs('not recorded')).toHaveCount(0);
});
