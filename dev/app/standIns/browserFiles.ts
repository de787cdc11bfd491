import type { Files } from '@rackmates/mobile/src/services/files/files';

/** The browser's file chooser and downloads, in place of the phone's picker and share sheet. */
export const browserFiles: Files = {
  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, bytes: file.size, text: () => file.text() } : null);
      };
      input.click();
    }),

  share({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
    return Promise.resolve();
  },

  clearCache: () => undefined,
};
