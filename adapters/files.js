import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const SHARED_DIRECTORY_NAME = 'Shared';
/** expo-print and expo-document-picker write their own copies to the last two. */
const CACHE_DIRECTORY_NAMES = [SHARED_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

function prepareSharedFile(fileName) {
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Resolves when the share sheet closes, whether or not the file was sent. */
async function shareText({ fileName, text, mimeType, uti }) {
  const file = prepareSharedFile(fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: uti });
}

/**
 * `pageSize` and `margin` are in points. Android ignores `margin`, so `html` must declare the same
 * margin in a CSS `@page` rule.
 */
async function sharePdf({ fileName, html, pageSize, margin }) {
  const { uri } = await printToFileAsync({
    html,
    width: pageSize.width,
    height: pageSize.height,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise scale the report by the system font size.
    textZoom: 100,
  });
  const file = prepareSharedFile(fileName);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

/** Not called directly after sharing: on Android the receiving app may still be reading the file. */
async function removeSharedFiles() {
  for (const directoryName of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}

/** @returns {Promise<{ size: number, readText: () => Promise<string> } | null>} `size` in bytes. */
async function pickFile() {
  // Mail and messaging apps change the MIME type of a JSON attachment, so every type is accepted.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return null;
  const file = new File(assets[0].uri);
  return { size: file.size, readText: () => file.text() };
}

export const files = { shareText, sharePdf, removeSharedFiles, pickFile };
