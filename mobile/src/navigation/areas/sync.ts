import type { ScreenTable } from '../screenTable';

export type SyncParams = { SyncStatus: undefined };

export const syncScreens: ScreenTable<SyncParams> = {}; // SEED
