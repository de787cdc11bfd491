import fc from 'fast-check';
import { expect, test } from 'vitest';
import { moveCrop, pixelCrop, uploadSize, widestCrop, zoomCrop } from './crop';

const photo = { width: 4000, height: 3000 };

test('a crop starts as large as the photo allows, in its middle', () => {
  expect(widestCrop(photo, 1)).toEqual({ x: 500, y: 0, width: 3000, height: 3000 });
});

test('zooming keeps the centre, and stops at the whole photo and at five times', () => {
  const start = widestCrop(photo, 1);
  expect(zoomCrop(photo, start, 2)).toEqual({ x: 1250, y: 750, width: 1500, height: 1500 });
  expect(zoomCrop(photo, start, 0.5)).toEqual(start);
  expect(zoomCrop(photo, start, 100).width).toBe(600);
});

test('no pinching or dragging takes the crop outside the photo', () => {
  const side = fc.integer({ min: 1, max: 9000 });
  const shift = fc.integer({ min: -9000, max: 9000 });
  const step = fc.record({ x: shift, y: shift, zoom: fc.double({ min: 0.1, max: 10, noNaN: true }) });
  fc.assert(
    fc.property(
      side,
      side,
      fc.constantFrom(0.8, 1, 4 / 3),
      fc.array(step),
      (width, height, aspect, steps) => {
        const size = { width, height };
        const moved = steps.reduce(
          (crop, by) => moveCrop(size, zoomCrop(size, crop, by.zoom), by),
          widestCrop(size, aspect),
        );
        const crop = pixelCrop(size, moved);
        expect(Math.min(crop.x, crop.y, crop.width - 1, crop.height - 1)).toBeGreaterThanOrEqual(0);
        expect(crop.x + crop.width).toBeLessThanOrEqual(width);
        expect(crop.y + crop.height).toBeLessThanOrEqual(height);
      },
    ),
  );
});

test('a photo is at most 1600 px on its long side, and is never enlarged', () => {
  expect(uploadSize({ width: 2400, height: 3000 })).toEqual({ width: 1280, height: 1600 });
  expect(uploadSize({ width: 800, height: 600 })).toEqual({ width: 800, height: 600 });
});
