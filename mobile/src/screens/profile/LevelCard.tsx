import { levelProgress } from '@rackmates/core/xp/levels';
import { TierBadge } from '../../components/tiers/TierBadge';
import { Avatar, Card, Column, ProgressBar, Row, Text } from '../../components/ui';
import { formatNumber } from '../../format/numbers';
import { formatWeight } from '../../format/weights';
import { capitalise } from '../../format/words';
import { useMe, useUnit } from '../../hooks/data/account';
import { useIsNarrow } from '../../hooks/progress/useIsNarrow';

export function LevelCard({ xp }: { xp: number }) {
  const me = useMe();
  const unit = useUnit();
  const cramped = useIsNarrow();
  const { level, tier, xpToNext, fraction } = levelProgress(xp);
  return (
    <Card tone="action" gap="md" role="region" aria-label="Your level">
      <Row gap={cramped ? 'sm' : 'md'}>
        <Avatar person={me} size={cramped ? 52 : 68} ring="onAction" />
        <Column grow>
          <Text variant={cramped ? 'heading' : 'cardTitle'} numberOfLines={3}>
            {me.displayName}
          </Text>
          <Text variant="secondary" color="onAction" numberOfLines={1}>
            @{me.handle}
          </Text>
          {me.bodyWeightKg !== null && (
            <Text variant="secondary" color="onAction">
              {formatWeight(me.bodyWeightKg, unit)}
            </Text>
          )}
        </Column>
        <Column centered gap="xs">
          <TierBadge tier={tier} level={level} size={52} />
          <Text variant="overline" maxFontSizeMultiplier={1.2}>
            {capitalise(tier)}
          </Text>
        </Column>
      </Row>
      <ProgressBar label={`Progress to level ${level + 1}`} fraction={fraction} color="text" />
      <Row spread wrap>
        <Text variant="secondary">{`Level ${level} · ${formatNumber(xp)} XP`}</Text>
        <Text variant="secondary">{`${formatNumber(xpToNext)} to level ${level + 1}`}</Text>
      </Row>
    </Card>
  );
}
