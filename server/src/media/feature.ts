// SEED
import type { Context } from '../context';
import type { Feature } from '../feature';

export const mediaFeature = (_context: Context): Feature => ({});
