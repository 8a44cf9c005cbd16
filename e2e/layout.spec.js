import { expect, test } from '@playwright/test';
import { openApp, openTab, pressButton } from './support/app';
import { setUpLongNames } from './support/diary';
import { doubleTextSize, SMALL_VIEWPORT } from './support/display';

/** The control can be scrolled into view and pressed, and `label` fits inside it on one line. */
async function expectUsableControl(control, label) {
  await control.click({ trial: true });
  await expect(control).toBeInViewport({ ratio: 0.99 });
  const text = control.getByText(label, { exact: true });
  const [controlBox, textBox] = [await control.boundingBox(), await text.boundingBox()];
  expect(textBox.x).toBeGreaterThanOrEqual(controlBox.x);
  expect(textBox.x + textBox.width).toBeLessThanOrEqual(controlBox.x + controlBox.width);
  const lineHeight = await text.evaluate((element) => getComputedStyle(element).lineHeight);
  expect(textBox.height).toBeCloseTo(parseFloat(lineHeight), 0);
}

test.describe('at 320 pt with 200% text and the longest names', () => {
  test.use({ viewport: SMALL_VIEWPORT });

  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await setUpLongNames(page);
  });

  test('Dry and Wet are readable and reachable on Today', async ({ page }) => {
    await doubleTextSize(page);

    for (const name of ['Dry', 'Wet']) {
      await expectUsableControl(page.getByRole('button', { name, exact: true }), name);
    }
  });

  test('Dry, Wet and Save are readable and reachable in the check-in', async ({ page }) => {
    await pressButton(page, 'Check in for last night');
    await expect(page.getByRole('radio', { name: 'Dry' })).toBeVisible();

    await doubleTextSize(page);

    await expectUsableControl(page.getByRole('radio', { name: 'Dry' }), 'Dry');
    await expectUsableControl(page.getByRole('radio', { name: 'Wet' }), 'Wet');
    await expectUsableControl(page.getByRole('button', { name: 'Save' }), 'Save');
  });

  test('all 7 calendar columns show', async ({ page }) => {
    await openTab(page, 'Calendar');
    await expect(page.getByRole('heading', { name: 'January 2027' })).toBeVisible();

    await doubleTextSize(page);

    for (const day of ['4', '5', '6', '7', '8', '9', '10']) {
      const name = new RegExp(`^\\w+ ${day} to .* January`);
      await expectUsableControl(page.getByRole('button', { name }), day);
    }
  });
});

test.describe('typing a 500-character note at 360 x 640', () => {
  const KEYBOARD_HEIGHT = 280;
  const NOTE = 'Slept well'.repeat(50);
  const getNoteInput = (page) => page.getByRole('textbox', { name: 'Note' });

  test.use({ viewport: { width: 360, height: 640 } });

  test.beforeEach(async ({ page }) => {
    await openApp(page, '/?sample=child');
    await pressButton(page, 'Check in for last night');
  });

  test('keeps the cursor and Save in view', async ({ page }) => {
    // The browser has no on-screen keyboard, so the viewport loses its height instead.
    await page.setViewportSize({ width: 360, height: 640 - KEYBOARD_HEIGHT });
    const input = getNoteInput(page);

    await input.fill(NOTE.slice(0, -1));
    await input.pressSequentially(NOTE.at(-1));

    await expect(input).toBeInViewport({ ratio: 1 });
    const { hiddenHeight, lineHeight } = await input.evaluate((element) => ({
      hiddenHeight: element.scrollHeight - element.clientHeight - element.scrollTop,
      lineHeight: parseFloat(getComputedStyle(element).fontSize),
    }));
    expect(hiddenHeight).toBeLessThan(lineHeight);
    await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  });

  test('asks before going back discards it', async ({ page }) => {
    await getNoteInput(page).fill(NOTE);

    // Close dispatches the same navigation action as Android's Back.
    await pressButton(page, 'Close');

    await expect(page.getByRole('alertdialog', { name: 'Discard your changes?' })).toBeVisible();
    await pressButton(page, 'Keep editing');
    await expect(getNoteInput(page)).toHaveValue(NOTE);
  });
});
