// SEED
import type { Context } from '../context';
import type { Feature } from '../feature';

export const friendsFeature = (_context: Context): Feature => ({});
