import type { Photos } from '@rackmates/mobile/src/services/photos/photos';

export const browserPhotos: Photos = {}; // SEED
