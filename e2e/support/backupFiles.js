import { pressButton } from './app';

/** Resolves to the path of the downloaded file. */
export async function saveBackupFile(page) {
  const download = page.waitForEvent('download');
  await pressButton(page, /^Save a backup file/);
  return (await download).path();
}

/** @param {string | { name: string, mimeType: string, buffer: Buffer }} file A path or the content. */
export async function chooseBackupFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose a backup file/);
  await (await fileChooser).setFiles(file);
}
