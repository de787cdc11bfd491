// SEED
import type { Context } from '../context';
import type { Feature } from '../feature';

export const cheersFeature = (_context: Context): Feature => ({});
