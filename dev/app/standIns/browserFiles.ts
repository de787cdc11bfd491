import type { Files } from '@rackmates/mobile/src/services/files/files';

function saveBlob(name: string, blob: Blob) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
}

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

  share: ({ name, mimeType, text }) => saveBlob(name, new Blob([text], { type: mimeType })),

  async downloadArchive({ name, uri, headers }) {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`Downloading ${uri} failed with status ${response.status}`);
    const blob = await response.blob();
    return { share: () => saveBlob(name, blob) };
  },

  clearCache: () => undefined,
};
