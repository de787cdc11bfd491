// SEED
import type { Context } from '../context';
import type { Feature } from '../feature';

export const postsFeature = (_context: Context): Feature => ({});
