import type { Equipment, LoadType, Muscle } from '../exercise';

/**
 * One built-in exercise. Stored workouts refer to its id, so an id is never changed or removed.
 * Word order, plurals and the exercise's own equipment need no alias: see `nameKey`.
 */
export type CatalogueRow = [
  id: string,
  name: string,
  equipment: Equipment,
  loadType: LoadType,
  secondaryMuscles: Muscle[],
  ...aliases: string[],
];
