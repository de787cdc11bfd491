import { workoutXp } from '@rackmates/core/xp/earning';
import { levelProgress, TIER_FIRST_LEVEL, TIERS, xpForLevel, type Tier } from '@rackmates/core/xp/levels';
import { View } from 'react-native';
import { TierBadge } from '../../components/tiers/TierBadge';
import { ListGroup, ListRow, Pill, SectionTitle, Text } from '../../components/ui';
import { formatNumber } from '../../format/numbers';
import { capitalise } from '../../format/words';
import { themedStyles } from '../../theme';

function Standing({ tier, xp }: { tier: Tier; xp: number }) {
  const missing = xpForLevel(TIER_FIRST_LEVEL[tier]) - xp;
  if (tier === levelProgress(xp).tier) return <Pill text="You’re here" ground="action" />;
  if (missing < 0) return <Pill text="Reached" icon="checkmark" ground="doneTint" color="gain" />;
  return (
    <Text variant="secondary" color="muted" tabular>
      {formatNumber(missing)} XP to go
    </Text>
  );
}

export function TierLadder({ xp }: { xp: number }) {
  const { level } = levelProgress(xp);
  const pay = workoutXp({ sets: 1, prs: 1 });
  return (
    <>
      <SectionTitle title="The ladder" />
      <ListGroup>
        {TIERS.map((tier) => (
          <ListRow
            key={tier}
            title={capitalise(tier)}
            subtitle={`From level ${TIER_FIRST_LEVEL[tier]}`}
            leading={
              <View aria-hidden style={level < TIER_FIRST_LEVEL[tier] && styles.ahead}>
                <TierBadge tier={tier} size={34} />
              </View>
            }
            trailing={<Standing tier={tier} xp={xp} />}
          />
        ))}
      </ListGroup>
      <Text variant="secondary" color="muted" centered>
        A workout earns {pay.workout} XP, each set {pay.sets} and each PR {pay.prs}.
      </Text>
    </>
  );
}

const styles = themedStyles(() => ({
  ahead: { opacity: 0.55 },
}));
