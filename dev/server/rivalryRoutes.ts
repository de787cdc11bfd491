// SEED
import type { Context } from '@rackmates/server/context';
import type { Feature } from '@rackmates/server/feature';

export const rivalryDevFeature = (_context: Context): Feature => ({});
