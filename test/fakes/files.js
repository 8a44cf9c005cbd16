import { Buffer } from 'node:buffer';

export function createFakeFiles() {
  const contents = new Map();
  let pickedText = null;

  return {
    shareText: jest.fn(async ({ fileName, text }) => void contents.set(fileName, text)),
    sharePdf: jest.fn(async ({ fileName, html }) => void contents.set(fileName, html)),
    removeSharedFiles: jest.fn(async () => contents.clear()),
    pickFile: jest.fn(async () => {
      const text = pickedText;
      return text === null ? null : { size: Buffer.byteLength(text), readText: async () => text };
    }),

    /** A `Map` from the name of each shared file to its text, or to the HTML of a PDF. */
    contents,
    /** Sets the content of the file that the user picks. `null`, the default, cancels the picker. */
    setPickedText(text) {
      pickedText = text;
    },
  };
}
