import { MAX_PHOTO_SIDE } from './limits';

export interface Size {
  width: number;
  height: number;
}

/** The part of a photo that is kept, in the photo's pixels. */
export interface Crop extends Size {
  x: number;
  y: number;
}

const MAX_ZOOM = 5;

const clamp = (value: number, low: number, high: number) => Math.min(Math.max(value, low), high);

/** The largest centred crop whose width over height is `aspect`. */
export function widestCrop(photo: Size, aspect: number): Crop {
  const width = Math.min(photo.width, photo.height * aspect);
  const height = width / aspect;
  return { x: (photo.width - width) / 2, y: (photo.height - height) / 2, width, height };
}

export const moveCrop = (photo: Size, crop: Crop, by: { x: number; y: number }): Crop => ({
  ...crop,
  x: clamp(crop.x + by.x, 0, photo.width - crop.width),
  y: clamp(crop.y + by.y, 0, photo.height - crop.height),
});

/** Zooms about the crop's centre. A factor over 1 moves closer. */
export function zoomCrop(photo: Size, crop: Crop, factor: number): Crop {
  const aspect = crop.width / crop.height;
  const widest = widestCrop(photo, aspect).width;
  const width = clamp(crop.width / factor, widest / MAX_ZOOM, widest);
  const height = width / aspect;
  return moveCrop(
    photo,
    { ...crop, width, height },
    { x: (crop.width - width) / 2, y: (crop.height - height) / 2 },
  );
}

/** Whole pixels that lie inside the photo, since phones refuse a crop that is a hair outside it. */
export function pixelCrop(photo: Size, crop: Crop): Crop {
  const width = clamp(Math.round(crop.width), 1, photo.width);
  const height = clamp(Math.round(crop.height), 1, photo.height);
  return moveCrop(photo, { x: 0, y: 0, width, height }, { x: Math.round(crop.x), y: Math.round(crop.y) });
}

export function uploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
