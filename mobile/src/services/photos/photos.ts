import type { Crop, Size } from '@rackmates/core/posts/crop';

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto extends Size {
  uri: string;
}

/** Taking a selfie, and keeping it on the phone under its post's id until that post is delivered. */
export interface Photos {
  requestCamera: () => Promise<boolean>;
  /** Null when the lifter backs out. Rejects when what they chose is not a photo. */
  pick: (source: PhotoSource) => Promise<PickedPhoto | null>;
  /** Keeps the crop as a JPEG of upload size, where it outlives a restart. */
  keep: (postId: string, photo: PickedPhoto, crop: Crop) => Promise<void>;
  keptUri: (postId: string) => Promise<string | null>;
  /** The kept photo as this platform's FormData takes it, or null when it is gone. */
  formPart: (postId: string) => Promise<Blob | null>;
  release: (postId: string) => Promise<void>;
  /** Forgets the feed's photos, and the picker's copies of the originals. */
  clearCache: () => Promise<void>;
}
