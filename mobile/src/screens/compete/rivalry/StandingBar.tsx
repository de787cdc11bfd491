import type { Standing } from '@rackmates/core/rivalries/contract';
import { Animated, View } from 'react-native';
import { Column, Row, Text } from '../../../components/ui';
import { formatOrdinal } from '../../../format/numbers';
import { radius, space, themedStyles } from '../../../theme';
import { Face } from '../Faces';
import { useGlide } from '../useGlide';

export const ROW_HEIGHT = 50;
const MOST_TEXT_SCALE = 1.3;

interface StandingBarProps {
  standing: Standing;
  /** Counts from the top. The row glides when it changes, so an overtake can be watched. */
  slot: number;
  name: string;
  score: string;
  /** Of the leader's score. */
  fraction: number;
  isOwn: boolean;
}

export function StandingBar({ standing, slot, name, score, fraction, isOwn }: StandingBarProps) {
  const top = useGlide(slot * ROW_HEIGHT);
  const width = useGlide(fraction).interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
  return (
    <Animated.View
      accessible
      role="listitem"
      aria-label={`${formatOrdinal(standing.rank)}, ${name}, ${score}`}
      style={[styles.row, { top }]}
    >
      <Text variant="strong" tabular centered maxFontSizeMultiplier={MOST_TEXT_SCALE} style={styles.rank}>
        {standing.rank}
      </Text>
      <Face lifter={standing.lifter} size={42} ring="streak" />
      <Column grow gap="xs">
        <Row gap="sm">
          <Text variant="strong" numberOfLines={1} grow maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            {name}
          </Text>
          <Text variant="strong" tabular maxFontSizeMultiplier={MOST_TEXT_SCALE}>
            {score}
          </Text>
        </Row>
        <View style={styles.track}>
          <Animated.View style={[styles.fill, isOwn && styles.own, { width }]} />
        </View>
      </Column>
    </Animated.View>
  );
}

const styles = themedStyles((palette) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  rank: { minWidth: 20, marginHorizontal: -space.xs },
  track: { height: 8, borderRadius: radius.round, backgroundColor: palette.veil },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: palette.record },
  own: { backgroundColor: palette.text },
}));
