import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { files } from '../files';

// expo-file-system ships an in-memory implementation of its native module for Jest.
jest.mock('expo-document-picker');
jest.mock('expo-print');
jest.mock('expo-sharing');

const CSV = {
  fileName: 'diary.csv',
  text: 'a,b',
  mimeType: 'text/csv',
  uti: 'public.comma-separated-values-text',
};
const PDF = {
  fileName: 'report.pdf',
  html: '<p>Report</p>',
  pageSize: { width: 595, height: 842 },
  margin: 36,
};

function writeCacheFile(path, text) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

const readSharedFile = () => new File(shareAsync.mock.lastCall[0]).text();

beforeEach(() => {
  jest.resetAllMocks();
  new Directory(Paths.cache).list().forEach((entry) => entry.delete());
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeCacheFile('Print/0a1b.pdf', `PDF of ${html}`).uri,
  }));
});

describe('shareText', () => {
  it('shares a named cache file with its MIME type and UTI', async () => {
    await files.shareText(CSV);

    expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'Shared/diary.csv').uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });

  it('replaces an earlier file of the same name', async () => {
    await files.shareText({ ...CSV, text: 'an earlier export' });

    await files.shareText(CSV);

    expect(await readSharedFile()).toBe('a,b');
  });

  it('rejects when the share sheet fails', async () => {
    shareAsync.mockRejectedValue(new Error('Another share request is being processed now.'));

    await expect(files.shareText(CSV)).rejects.toThrow('Another share request');
  });
});

describe('sharePdf', () => {
  it('prints at the given page size and margin, whatever the system font size', async () => {
    await files.sharePdf(PDF);

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p>Report</p>',
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
      textZoom: 100,
    });
  });

  it('shares the PDF under fileName', async () => {
    await files.sharePdf(PDF);

    expect(shareAsync).toHaveBeenCalledWith(new File(Paths.cache, 'Shared/report.pdf').uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  it('replaces an earlier file of the same name', async () => {
    await files.sharePdf({ ...PDF, html: '<p>Earlier</p>' });

    await files.sharePdf(PDF);

    expect(await readSharedFile()).toBe('PDF of <p>Report</p>');
  });
});

describe('removeSharedFiles', () => {
  it.each(['Shared/diary.csv', 'Print/0a1b.pdf', 'DocumentPicker/2c3d.json'])(
    'removes %s',
    async (path) => {
      const file = writeCacheFile(path, 'private');

      await files.removeSharedFiles();

      expect(file.exists).toBe(false);
    },
  );

  it('keeps other cache files', async () => {
    const file = writeCacheFile('Fonts/body.ttf', 'font');

    await files.removeSharedFiles();

    expect(file.exists).toBe(true);
  });
});

describe('pickFile', () => {
  beforeEach(() => {
    const { uri } = writeCacheFile('DocumentPicker/2c3d.json', '{"a":1}');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
  });

  it('asks for a readable copy of a file of any type', async () => {
    await files.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  it('measures the file when the provider reports no size', async () => {
    expect((await files.pickFile()).size).toBe(7);
  });

  it('reads the text of the file', async () => {
    const pickedFile = await files.pickFile();

    expect(await pickedFile.readText()).toBe('{"a":1}');
  });

  it('returns null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });
});
