import { formatCount, formatNumber } from '../../format/numbers';
import { Column, ProgressBar, Text } from '../ui';

export function RestoreBar({ done, total }: { done: number; total: number }) {
  return (
    <Column gap="sm">
      <ProgressBar label="Restore" fraction={total > 0 ? done / total : 0} color="link" height={8} />
      <Text variant="secondary" color="muted" tabular>
        {total > 0
          ? `${formatNumber(done)} of ${formatCount(total, 'workout')} restored`
          : 'Getting your records first'}
      </Text>
    </Column>
  );
}
