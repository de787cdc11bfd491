import type { Change } from '@rackmates/core/progress/comparison';
import { METRICS, type Metric, type Totals } from '@rackmates/core/progress/totals';
import { View } from 'react-native';
import { speakTotal } from '../../../components/progress/metrics';
import { tileGrid, TotalTile } from '../../../components/progress/TotalTile';
import { Tap } from '../../../components/ui';
import { useUnit } from '../../../hooks/data/account';
import { ChangeMark, speakChange } from './ChangeMark';

interface TotalTilesProps {
  totals: Totals;
  changeOf: (metric: Metric) => Change | null;
  charted: Metric;
  onChart: (metric: Metric) => void;
}

/** The six totals. The one that is chosen is charted. */
export function TotalTiles({ totals, changeOf, charted, onChart }: TotalTilesProps) {
  const unit = useUnit();
  return (
    <View role="radiogroup" aria-label="Totals" style={tileGrid.rows}>
      {METRICS.map((metric) => {
        const change = changeOf(metric);
        return (
          <Tap
            key={metric}
            role="radio"
            aria-checked={metric === charted}
            label={speakTotal(metric, totals[metric], unit) + (change ? `. ${speakChange(change)}` : '')}
            style={tileGrid.cell}
            onPress={() => onChart(metric)}
          >
            <TotalTile metric={metric} value={totals[metric]} unit={unit} selected={metric === charted}>
              {change && <ChangeMark change={change} />}
            </TotalTile>
          </Tap>
        );
      })}
    </View>
  );
}
