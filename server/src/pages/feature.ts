// SEED
import type { Context } from '../context';
import type { Feature } from '../feature';

export const pagesFeature = (_context: Context): Feature => ({});
