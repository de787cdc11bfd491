// SEED
import type { Context } from '../context';
import type { Feature } from '../feature';

export const billingFeature = (_context: Context): Feature => ({});
