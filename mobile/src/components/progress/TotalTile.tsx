import type { Metric } from '@rackmates/core/progress/totals';
import type { Unit } from '@rackmates/core/weights/units';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/progress/useIsNarrow';
import { radius, space, themedStyles } from '../../theme';
import { Text } from '../ui';
import { METRIC_WORDS } from './metrics';

interface TotalTileProps {
  metric: Metric;
  value: number;
  unit: Unit;
  selected?: boolean;
  /** Goes under the figure. */
  children?: ReactNode;
}

export function TotalTile({ metric, value, unit, selected, children }: TotalTileProps) {
  const { name, brief } = METRIC_WORDS[metric];
  const narrow = useIsNarrow();
  return (
    <View style={[styles.tile, narrow && styles.narrow, selected && styles.selected]}>
      <Text variant={narrow ? 'caption' : 'overline'} color="muted" numberOfLines={1} adjustsFontSizeToFit>
        {metric === 'volumeKg' ? `${name}, ${unit}` : name}
      </Text>
      <Text variant={narrow ? 'heading' : 'figure'} numberOfLines={1} adjustsFontSizeToFit>
        {brief(value, unit)}
      </Text>
      {children}
    </View>
  );
}

/** Lays tiles out in rows of three. */
export const tileGrid = themedStyles(() => ({
  rows: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexBasis: '30%', flexGrow: 1 },
}));

const styles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    paddingVertical: 10,
    paddingLeft: space.md,
    borderWidth: 1.5,
    borderColor: palette.clear,
    borderRadius: radius.button,
    backgroundColor: palette.track,
  },
  narrow: { paddingLeft: 10 },
  selected: { borderColor: palette.actionBright },
}));
