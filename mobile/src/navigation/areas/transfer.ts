import { ExportScreen } from '../../screens/transfer/export/ExportScreen';
import { ImportScreen } from '../../screens/transfer/import/ImportScreen';
import type { ScreenTable } from '../screenTable';

export type TransferParams = { Import: undefined; Export: undefined };

export const transferScreens: ScreenTable<TransferParams> = {
  Import: { path: 'import', screen: () => ImportScreen },
  Export: { path: 'export', screen: () => ExportScreen },
};
