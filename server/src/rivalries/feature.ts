// SEED
import type { Context } from '../context';
import type { Feature } from '../feature';

export const rivalriesFeature = (_context: Context): Feature => ({});
