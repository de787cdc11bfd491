import type { Muscle } from '@rackmates/core/exercises/exercise';
import { MUSCLE_LABELS } from '@rackmates/core/exercises/labels';
import type { MuscleTally } from '@rackmates/core/progress/breakdown';
import { View } from 'react-native';
import { Column, Row, Tap, Text } from '../../../components/ui';
import { formatCount, formatNumber } from '../../../format/numbers';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../../theme';
import { heatColor } from './BodyMap';

interface MuscleRankingProps {
  muscles: readonly MuscleTally[];
  onOpen: (muscle: Muscle) => void;
}

/** Every muscle by its sets, read down one column and then the other. */
export function MuscleRanking({ muscles, onOpen }: MuscleRankingProps) {
  const mostSets = Math.max(1, muscles[0]?.sets ?? 0);
  const half = Math.ceil(muscles.length / 2);
  const entry = ({ muscle, sets, heat }: MuscleTally, rank: number) => (
    <Tap
      key={rank}
      label={`${MUSCLE_LABELS[muscle]}, ${formatCount(sets, 'set')}`}
      style={styles.entry}
      onPress={() => onOpen(muscle)}
    >
      <Row gap="xs">
        <Text variant="secondary" color={sets > 0 ? 'text' : 'muted'} numberOfLines={1} grow>
          {MUSCLE_LABELS[muscle]}
        </Text>
        <Text variant="caption" color={sets > 0 ? 'text' : 'muted'} tabular>
          {formatNumber(sets)}
        </Text>
      </Row>
      <View style={styles.track}>
        <View
          style={[styles.track, { width: `${(100 * sets) / mostSets}%`, backgroundColor: heatColor(heat) }]}
        />
      </View>
    </Tap>
  );
  return (
    <View style={styles.columns}>
      <Column grow>{muscles.slice(0, half).map(entry)}</Column>
      <Column grow>{muscles.slice(half).map(entry)}</Column>
    </View>
  );
}

const styles = themedStyles((palette) => ({
  columns: { flexDirection: 'row', gap: space.lg },
  entry: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: space.xs },
  track: { height: 5, borderRadius: radius.round, backgroundColor: palette.field },
}));
