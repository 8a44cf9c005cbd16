import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import Papa from 'papaparse';
import {
  completeSetup,
  openApp,
  openMoreScreen,
  pickValue,
  pressButton,
  selectOption,
} from './support/app';
import { recordNights } from './support/diary';

test('acceptance check 9: exports 30 nights as CSV without the nickname', async ({ page }) => {
  test.slow();
  await openApp(page);
  await completeSetup(page);
  await recordNights(page, 'D'.repeat(30));
  await openMoreScreen(page, 'Export');
  await selectOption(page, 'All time');
  await selectOption(page, 'CSV');
  await page.getByRole('switch', { name: 'Include nickname' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share CSV'),
  ]);

  const text = await readFile(await download.path(), 'utf8');
  const { data, meta } = Papa.parse(text, { header: true });
  expect(data).toHaveLength(30);
  expect(meta.fields).toEqual(
    expect.arrayContaining(['id', 'nightDate', 'outcome', 'wetEpisodes', 'note']),
  );
  expect(`${download.suggestedFilename()} ${text}`).not.toMatch(/sam|nickname/i);
});

test('shares the report of the chosen dates', async ({ page }) => {
  await openApp(page, '/more/export?sample=child');
  await selectOption(page, 'Custom');
  await pickValue(page, 'First night', '2026-12-01');
  await pickValue(page, 'Final night', '2026-12-31');

  const [report] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Share PDF')]);

  await expect(report.locator('header')).toContainText(
    /Night diary: Robin.*1 Dec 2026 to 31 Dec 2026/s,
  );
});

test('keeps Share in view beside the preview of 2 years on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/more/export?sample=ten-years');

  await pressButton(page, 'Next notes');

  await expect(page.getByRole('button', { name: 'Share PDF' })).toBeInViewport({ ratio: 1 });
});
