import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { openApp, pressButton } from './support/app';

/** Resolves to the path of the downloaded file. */
async function saveBackupFile(page) {
  const download = page.waitForEvent('download');
  await pressButton(page, /^Save a backup file/);
  return (await download).path();
}

const readRecords = async (path) => JSON.parse(await readFile(path, 'utf8')).records;

test('restores two diaries, one of ten years, on a new phone', async ({ page, browser }) => {
  test.slow();
  await openApp(page, '/more/settings?sample=ten-years&sample=child');
  const savedPath = await saveBackupFile(page);

  const newPage = await browser.newPage();
  await openApp(newPage);
  await pressButton(newPage, 'Back up or restore a diary');
  const fileChooser = newPage.waitForEvent('filechooser');
  await pressButton(newPage, /^Choose a backup file/);
  await (await fileChooser).setFiles(savedPath);
  await pressButton(newPage, 'Restore');
  await expect(newPage.getByRole('heading', { name: /^Good morning/ })).toBeVisible({
    timeout: 30_000,
  });

  await openApp(newPage, '/more/settings');
  expect(await readRecords(await saveBackupFile(newPage))).toEqual(await readRecords(savedPath));
});
