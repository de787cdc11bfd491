import type { Photos } from '@rackmates/mobile/src/services/photos/photos';
import { pickPhoto } from '@rackmates/mobile/src/services/photos/pickPhoto';
import { renderSelfie } from '@rackmates/mobile/src/services/photos/renderSelfie';
import { createStore, del, get, set, type UseStore } from 'idb-keyval';
import { switches } from '../switches';

let opened: UseStore | undefined;
const store = () => (opened ??= createStore('rackmates-selfies', 'selfies'));

const formPart = async (postId: string) => (await get<Blob>(postId, store())) ?? null;

/** The app's own picker and crop, with IndexedDB for the documents folder and a camera that can be denied. */
export const browserPhotos: Photos = {
  requestCamera: () => Promise.resolve(switches.get().camera),
  pick: pickPhoto,
  async keep(postId, photo, crop) {
    const rendered = await fetch(await renderSelfie(photo, crop));
    await set(postId, await rendered.blob(), store());
  },
  async keptUri(postId) {
    const photo = await formPart(postId);
    return photo && URL.createObjectURL(photo);
  },
  formPart,
  release: (postId) => del(postId, store()),
  clearCache: () => Promise.resolve(),
};
