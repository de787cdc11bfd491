import { widestCrop, type Crop } from '@rackmates/core/posts/crop';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import type { PhotoSource, PickedPhoto } from '../../../services/photos/photos';
import { nearestShape } from './shapes';

export interface Selfie {
  photo: PickedPhoto;
  crop: Crop;
}

const PROBLEMS: Record<PhotoSource, string> = {
  camera: 'The camera didn’t give us a photo. Try again, or choose one from your library.',
  library: 'That file isn’t a photo we can read. Choose another.',
};

/** Opens the camera as the screen opens, or the library when the camera is denied. */
export function useSelfiePhoto() {
  const { photos } = useServices();
  const [selfie, setSelfie] = useState<Selfie | null>(null);
  const [hasCamera, setHasCamera] = useState(true);
  const [problem, setProblem] = useState<string | null>(null);

  async function pick(source: PhotoSource) {
    try {
      const photo = await photos.pick(source);
      if (photo) setSelfie({ photo, crop: widestCrop(photo, nearestShape(photo).aspect) });
      setProblem(null);
    } catch {
      setProblem(PROBLEMS[source]);
    }
  }

  const openCamera = () =>
    photos.requestCamera().then((isAllowed) => {
      setHasCamera(isAllowed);
      return pick(isAllowed ? 'camera' : 'library');
    });
  const choose = (source: PhotoSource) => (source === 'camera' ? openCamera() : pick(source));

  const start = useEffectEvent(() => void openCamera());
  useEffect(() => start(), []);

  const changeCrop = (change: (selfie: Selfie) => Crop) =>
    setSelfie((last) => last && { ...last, crop: change(last) });
  return { selfie, hasCamera, problem, choose, changeCrop };
}
