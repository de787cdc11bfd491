import type { Metric } from '@rackmates/core/progress/totals';
import { View } from 'react-native';
import { useUnit } from '../../hooks/data/account';
import { speakTotal } from './metrics';
import { tileGrid, TotalTile } from './TotalTile';

interface ReadOnlyTilesProps<Shown extends Metric> {
  metrics: readonly Shown[];
  totals: Record<NoInfer<Shown>, number>;
}

export function ReadOnlyTiles<Shown extends Metric>({ metrics, totals }: ReadOnlyTilesProps<Shown>) {
  const unit = useUnit();
  return (
    <View style={tileGrid.rows}>
      {metrics.map((metric) => (
        <View
          key={metric}
          accessible
          role="group"
          aria-label={speakTotal(metric, totals[metric], unit)}
          style={tileGrid.cell}
        >
          <TotalTile metric={metric} value={totals[metric]} unit={unit} />
        </View>
      ))}
    </View>
  );
}
