import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './files';

const APPLE_TYPES = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
  'application/zip': 'public.zip-archive',
};

const shareFile = ({ uri }: File, name: string, mimeType: keyof typeof APPLE_TYPES) =>
  shareAsync(uri, { mimeType, UTI: APPLE_TYPES[mimeType], dialogTitle: name });

/** The first is expo-document-picker's own. */
const CACHE_FOLDERS = { picked: 'DocumentPicker', shared: 'exports' };

export const deviceFiles: Files = {
  async pick() {
    // Any type, because Android's file providers label a CSV in many ways and grey out the ones not listed.
    const [asset] = (await getDocumentAsync()).assets ?? [];
    if (!asset) return null;
    const copy = new File(asset.uri);
    return { name: asset.name, bytes: copy.size, text: () => copy.text() };
  },

  async share({ name, mimeType, text }) {
    // It stays in the cache, since the app that receives it may read it after the share sheet has closed.
    const file = new File(Paths.cache, CACHE_FOLDERS.shared, name);
    file.create({ overwrite: true, intermediates: true });
    file.write(text);
    await shareFile(file, name, mimeType);
  },

  async downloadArchive({ name, uri, headers }) {
    const directory = new Directory(Paths.cache, CACHE_FOLDERS.shared);
    directory.create({ idempotent: true });
    const file = await File.downloadFileAsync(uri, new File(directory, name), { headers, idempotent: true });
    return { share: () => shareFile(file, name, 'application/zip') };
  },

  clearCache() {
    for (const name of Object.values(CACHE_FOLDERS)) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
