import type { BoardRow } from '@rackmates/core/board/contract';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar, Column, Icon, Pill, Row, Tap, Text } from '../../../components/ui';
import { formatCount, formatNumber, formatOrdinal } from '../../../format/numbers';
import { capitalise } from '../../../format/words';
import { useDisplay } from '../../../hooks/useDisplay';
import { space, themedStyles } from '../../../theme';

const NARROW = 380;

function Movement({ moved }: Pick<BoardRow, 'moved'>) {
  if (moved === null) return <Pill text="New" />;
  if (moved === 0) return <Icon name="remove" size={14} color="muted" />;
  const color = moved > 0 ? 'gain' : 'danger';
  return (
    <Row>
      <Icon name={moved > 0 ? 'arrow-up' : 'arrow-down'} size={15} color={color} />
      <Text variant="label" color={color} tabular>
        {Math.abs(moved)}
      </Text>
    </Row>
  );
}

function sayMovement(moved: number | null) {
  if (moved === null) return 'new';
  return moved === 0 ? 'no change' : `${moved > 0 ? 'up' : 'down'} ${formatCount(Math.abs(moved), 'place')}`;
}

interface BoardLineProps {
  row: BoardRow;
  isOwn: boolean;
  /** Replaces the tier and the count of workouts. */
  detail?: string;
}

export function BoardLine({ row: { lifter, rank, xp, workouts, moved }, isOwn, detail }: BoardLineProps) {
  const navigation = useNavigation();
  const { width } = useDisplay();
  const name = isOwn ? 'You' : lifter.displayName;
  const subtitle = detail ?? `${capitalise(lifter.tier)} · ${formatCount(workouts, 'workout')}`;
  return (
    <Tap
      label={`${formatOrdinal(rank)}, ${name}, ${formatNumber(xp)} XP, ${sayMovement(moved)}`}
      accessibilityHint={subtitle}
      style={[styles.line, isOwn && styles.own]}
      onPress={() =>
        isOwn
          ? navigation.navigate('Tabs', { screen: 'Profile' })
          : navigation.navigate('Lifter', { userId: lifter.id })
      }
    >
      <Text variant="strong" tabular centered style={styles.rank}>
        {rank}
      </Text>
      <Avatar person={lifter} />
      <Column grow>
        <Text variant="heading" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="secondary" color={isOwn ? 'soft' : 'muted'} numberOfLines={2}>
          {subtitle}
        </Text>
      </Column>
      <View style={width < NARROW ? styles.stacked : styles.sideBySide}>
        <View>
          <Movement moved={moved} />
        </View>
        <Text variant="heading" tabular style={styles.xp}>
          {formatNumber(xp)}{' '}
          <Text variant="caption" color="soft">
            XP
          </Text>
        </Text>
      </View>
    </Tap>
  );
}

const styles = themedStyles((palette) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 60,
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
  own: { backgroundColor: palette.actionTint },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stacked: { flexDirection: 'column-reverse', alignItems: 'flex-end' },
  rank: { minWidth: 22 },
  xp: { minWidth: 60, textAlign: 'right' },
}));
