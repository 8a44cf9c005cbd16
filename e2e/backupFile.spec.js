import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { openApp, pressButton } from './support/app';
import { chooseBackupFile, saveBackupFile } from './support/backupFiles';

const readRecords = async (path) => JSON.parse(await readFile(path, 'utf8')).records;

test('restores two diaries, one of ten years, on a new phone', async ({ page, browser }) => {
  test.slow();
  await openApp(page, '/more/settings?sample=ten-years&sample=child');
  const savedPath = await saveBackupFile(page);

  const newPage = await browser.newPage();
  await openApp(newPage);
  await pressButton(newPage, 'Back up or restore a diary');
  await chooseBackupFile(newPage, savedPath);
  await pressButton(newPage, 'Restore');
  await pressButton(newPage, 'Done');
  await expect(newPage.getByRole('heading', { name: /^Good morning/ })).toBeVisible({
    timeout: 30_000,
  });

  await openApp(newPage, '/more/settings');
  expect(await readRecords(await saveBackupFile(newPage))).toEqual(await readRecords(savedPath));
});
