import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import type { Photos } from './photos';
import { pickPhoto } from './pickPhoto';
import { renderSelfie } from './renderSelfie';

// Found by name each time, because iOS moves the documents folder when the app is updated.
const fileOf = (postId: string) => new File(Paths.document, `selfie-${postId}.jpg`);

function keptUri(postId: string) {
  const file = fileOf(postId);
  return Promise.resolve(file.exists ? file.uri : null);
}

export const devicePhotos: Photos = {
  requestCamera: async () => (await requestCameraPermissionsAsync()).granted,
  pick: pickPhoto,
  keep: async (postId, photo, crop) => new File(await renderSelfie(photo, crop)).move(fileOf(postId)),
  keptUri,
  async formPart(postId) {
    const uri = await keptUri(postId);
    // React Native's XMLHttpRequest, which axios uses, streams a part of this shape from disk. Its fetch would not.
    return uri === null ? null : ({ uri, name: 'selfie.jpg', type: 'image/jpeg' } as unknown as Blob);
  },
  async release(postId) {
    if (await keptUri(postId)) fileOf(postId).delete();
  },
  async clearCache() {
    const originals = new Directory(Paths.cache, 'ImagePicker');
    if (originals.exists) originals.delete();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
