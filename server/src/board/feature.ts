// SEED
import type { Context } from '../context';
import type { Feature } from '../feature';

export const boardFeature = (_context: Context): Feature => ({});
