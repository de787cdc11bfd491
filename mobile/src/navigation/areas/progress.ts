import type { ScreenTable } from '../screenTable';

export type ProgressParams = { Record: { exerciseId: string }; EditProfile: undefined };

export const progressScreens: ScreenTable<ProgressParams> = {}; // SEED
