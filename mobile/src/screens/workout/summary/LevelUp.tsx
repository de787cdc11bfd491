import { TIER_FIRST_LEVEL, TIERS, type LevelProgress } from '@rackmates/core/xp/levels';
import { useEffect } from 'react';
import { TierBadge } from '../../../components/tiers/TierBadge';
import { Appear, Card, Column, Row, Text } from '../../../components/ui';
import { formatCount } from '../../../format/numbers';
import { capitalise } from '../../../format/words';
import { useServices } from '../../../hooks/useServices';

function outlook(before: LevelProgress, { level, tier }: LevelProgress) {
  if (tier !== before.tier) return `Welcome to ${capitalise(tier)}.`;
  const next = TIERS[TIERS.indexOf(tier) + 1];
  return next
    ? `${formatCount(TIER_FIRST_LEVEL[next] - level, 'more level')} to ${capitalise(next)}.`
    : 'Still climbing.';
}

export function LevelUp({ before, after }: { before: LevelProgress; after: LevelProgress }) {
  const { haptics } = useServices();
  useEffect(() => haptics.play('record'), [haptics]);
  return (
    <Appear from="small">
      <Card tone="action">
        <Row gap="lg">
          <TierBadge tier={after.tier} level={after.level} size={64} />
          <Column grow>
            <Text variant="overline">Level up</Text>
            <Text role="heading" variant="figure">
              You’re level {after.level}
            </Text>
            <Text variant="secondary">{outlook(before, after)}</Text>
          </Column>
        </Row>
      </Card>
    </Appear>
  );
}
