const objectUrls = [];

function createObjectUrl(text, mimeType) {
  const url = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  objectUrls.push(url);
  return url;
}

export const files = {
  async shareText({ fileName, text, mimeType }) {
    const anchor = document.createElement('a');
    anchor.href = createObjectUrl(text, mimeType);
    anchor.download = fileName;
    anchor.click();
  },

  /** Opens `html` in a new tab, from which the browser prints it. Playwright sees a `popup`. */
  async sharePdf({ fileName, html }) {
    const popup = window.open(createObjectUrl(html, 'text/html'));
    if (!popup) throw new Error(`The browser blocked the pop-up for fileName (${fileName})`);
  },

  async removeSharedFiles() {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },

  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve(file ? { size: file.size, readText: () => file.text() } : null);
      });
      input.click();
    });
  },
};
