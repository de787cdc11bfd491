import type { Size } from '@rackmates/core/posts/crop';

export const SHAPES = [
  { name: 'Tall', aspect: 4 / 5 },
  { name: 'Square', aspect: 1 },
  { name: 'Wide', aspect: 4 / 3 },
];

export function nearestShape({ width, height }: Size) {
  const gap = ({ aspect }: { aspect: number }) => Math.abs(aspect - width / height);
  return SHAPES.reduce((best, shape) => (gap(shape) < gap(best) ? shape : best));
}
