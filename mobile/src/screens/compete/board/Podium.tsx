import type { BoardRow } from '@rackmates/core/board/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { Animated, StyleSheet, View } from 'react-native';
import { shortName } from '../../../components/compete/raceWords';
import { Appear, Avatar, Column, Row, Text } from '../../../components/ui';
import { useDisplay } from '../../../hooks/useDisplay';
import { palette, radius, themedStyles } from '../../../theme';
import { useGlide } from '../useGlide';

const GOLD = { metal: 'record', height: 88, face: 72 } as const;
const SILVER = { metal: 'silver', height: 64, face: 60 } as const;
const BRONZE = { metal: 'bronze', height: 48, face: 60 } as const;

const SHORT_SCREEN = 700;
const LEFT_TO_RIGHT = [1, 0, 2];

function Step({ rank, row, isOwn }: { rank: number; row: BoardRow | undefined; isOwn: boolean }) {
  const { metal, height, face } = [GOLD, SILVER][rank - 1] ?? BRONZE;
  const scale = useDisplay().height < SHORT_SCREEN ? 0.72 : 1;
  const glidingHeight = useGlide(height * scale);
  return (
    <Column grow gap="sm">
      {row ? (
        <Appear key={row.lifter.id} from="small" style={styles.person}>
          <Avatar person={row.lifter} size={face * scale} ring={metal} />
          <Text variant="strong" numberOfLines={1} style={styles.name}>
            {isOwn ? 'You' : shortName(row.lifter.displayName)}
          </Text>
        </Appear>
      ) : (
        <View style={styles.vacancy} />
      )}
      <Animated.View style={[styles.block, { height: glidingHeight }]}>
        <LinearGradient colors={[palette[metal], palette.card]} style={styles.sheen} />
        <Text variant="figure" color={metal} maxFontSizeMultiplier={1.2}>
          {rank}
        </Text>
      </Animated.View>
    </Column>
  );
}

/** The top three who have trained. Those who tie stand equally high. The list says it all again for screen readers. */
export function Podium({ rows, viewerId }: { rows: BoardRow[]; viewerId: string }) {
  const placed = rows.filter(({ xp }) => xp > 0);
  return (
    <Row aria-hidden gap="sm" style={styles.podium}>
      {LEFT_TO_RIGHT.map((index) => {
        const row = placed[index];
        return (
          <Step key={index} rank={row?.rank ?? index + 1} row={row} isOwn={row?.lifter.id === viewerId} />
        );
      })}
    </Row>
  );
}

const styles = themedStyles((palette) => ({
  podium: { alignItems: 'flex-end' },
  person: { alignItems: 'center', gap: 2 },
  name: { maxWidth: '100%' },
  vacancy: {
    alignSelf: 'center',
    width: 52,
    height: 52,
    borderRadius: radius.round,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
  block: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: radius.button,
    borderTopRightRadius: radius.button,
    backgroundColor: palette.card,
  },
  sheen: { ...StyleSheet.absoluteFill, opacity: 0.24 },
}));
