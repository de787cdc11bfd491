import type { LoadType } from '@rackmates/core/exercises/exercise';
import type { Unit } from '@rackmates/core/weights/units';
import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { CELL_TEXT_SCALE, columns } from './columns';

const BEFORE_UNIT: Record<LoadType, string> = { weighted: '', bodyweight: '+', assisted: 'Help ' };

interface ColumnHeadsProps {
  loadType: LoadType;
  unit: Unit;
  isLive: boolean;
}

export const ColumnHeads = memo(function ColumnHeads({ loadType, unit, isLive }: ColumnHeadsProps) {
  const heads = [
    ['set', 'Set'],
    ['lastTime', isLive ? 'Last time' : ''],
    ['load', BEFORE_UNIT[loadType] + unit],
    ['reps', 'Reps'],
    ['check', ''],
  ] as const;
  return (
    <View aria-hidden style={columns.line}>
      {heads.map(([column, text]) => (
        <Text
          key={column}
          variant="overline"
          color="muted"
          centered={column !== 'lastTime'}
          numberOfLines={1}
          maxFontSizeMultiplier={CELL_TEXT_SCALE}
          style={columns[column]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
});
