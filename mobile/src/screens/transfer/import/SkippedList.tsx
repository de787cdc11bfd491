import { SKIP_REASONS, type Skipped } from '@rackmates/core/import/read/exportFile';
import { ListRow } from '../../../components/ui';
import { formatCount, formatNumber } from '../../../format/numbers';
import { FoldedList } from './FoldedList';

const ROWS_NAMED = 5;

const nameRows = (rows: number[]) =>
  `${rows.length === 1 ? 'Row' : 'Rows'} ${rows.slice(0, ROWS_NAMED).join(', ')}${rows.length > ROWS_NAMED ? '…' : ''}`;

export function SkippedList({ skipped }: { skipped: Skipped[] }) {
  const total = skipped.reduce((sum, { rows }) => sum + rows.length, 0);
  return (
    <FoldedList
      title="Can’t be kept"
      detail={formatCount(total, 'row')}
      items={skipped}
      renderRow={({ reason, rows }) => (
        <ListRow
          key={reason}
          title={SKIP_REASONS[reason]}
          subtitle={nameRows(rows)}
          value={formatNumber(rows.length)}
        />
      )}
    />
  );
}
