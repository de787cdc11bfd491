import type { XpBreakdown } from '@rackmates/core/xp/earning';
import type { LevelProgress } from '@rackmates/core/xp/levels';
import { View } from 'react-native';
import { TierBadge } from '../../../components/tiers/TierBadge';
import { Card, ProgressBar, Row, Text } from '../../../components/ui';
import { formatNumber } from '../../../format/numbers';
import { capitalise } from '../../../format/words';
import { radius, space, themedStyles } from '../../../theme';

interface XpCardProps {
  earned: XpBreakdown;
  before: LevelProgress;
  after: LevelProgress;
}

export function XpCard({ earned, before, after }: XpCardProps) {
  const held = before.level === after.level ? before.fraction : 0;
  const parts = [`Workout ${earned.workout}`, `Sets ${earned.sets}`, earned.prs > 0 && `PRs ${earned.prs}`];
  return (
    <Card gap="sm">
      <Row spread wrap gap="sm">
        <Text variant="figure" color="link">
          +{formatNumber(earned.total)} XP
        </Text>
        <Row gap="xs" style={styles.level}>
          <TierBadge tier={after.tier} size={14} />
          <Text variant="caption">
            {capitalise(after.tier)} · Level {after.level}
          </Text>
        </Row>
      </Row>
      <View>
        <ProgressBar
          label={`Progress to level ${after.level + 1}`}
          fraction={after.fraction}
          color="onAction"
        />
        <View style={[styles.held, { width: `${held * 100}%` }]} />
      </View>
      <Row spread wrap style={styles.footnotes}>
        <Text variant="secondary" color="muted">
          {parts.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="secondary" color="muted">
          {formatNumber(after.xpToNext)} to level {after.level + 1}
        </Text>
      </Row>
    </Card>
  );
}

const styles = themedStyles((palette) => ({
  level: {
    paddingHorizontal: 9,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.veil,
  },
  held: {
    position: 'absolute',
    height: '100%',
    borderTopLeftRadius: radius.round,
    borderBottomLeftRadius: radius.round,
    backgroundColor: palette.action,
  },
  footnotes: { columnGap: space.md },
}));
