import type { ScreenTable } from '../screenTable';

export type AccountParams = { Settings: undefined; Splits: undefined };

export const accountScreens: ScreenTable<AccountParams> = {}; // SEED
