import type { ScreenTable } from '../screenTable';

export type TransferParams = { Import: undefined; Export: undefined };

export const transferScreens: ScreenTable<TransferParams> = {}; // SEED
