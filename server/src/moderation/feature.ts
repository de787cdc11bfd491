// SEED
import type { Context } from '../context';
import type { Feature } from '../feature';

export const moderationFeature = (_context: Context): Feature => ({});
