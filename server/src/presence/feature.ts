// SEED
import type { Context } from '../context';
import type { Feature } from '../feature';

export const presenceFeature = (_context: Context): Feature => ({});
