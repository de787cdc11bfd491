import { SyncStatusScreen } from '../../screens/sync/SyncStatusScreen';
import type { ScreenTable } from '../screenTable';

export type SyncParams = { SyncStatus: undefined };

export const syncScreens: ScreenTable<SyncParams> = {
  SyncStatus: { path: 'sync', screen: () => SyncStatusScreen },
};
