import type { ScreenTable } from '../screenTable';

export type CompeteParams = { Rivalry: { rivalryId: string } };

export const competeScreens: ScreenTable<CompeteParams> = {}; // SEED
