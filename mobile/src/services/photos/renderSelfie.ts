import { pixelCrop, uploadSize, type Crop } from '@rackmates/core/posts/crop';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PickedPhoto } from './photos';

const JPEG_QUALITY = 0.85;

/** Gives the address of a temporary JPEG. */
export async function renderSelfie(photo: PickedPhoto, crop: Crop): Promise<string> {
  const { x, y, ...size } = pixelCrop(photo, crop);
  const context = ImageManipulator.manipulate(photo.uri)
    .crop({ originX: x, originY: y, ...size })
    .resize(uploadSize(size));
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return uri;
}
