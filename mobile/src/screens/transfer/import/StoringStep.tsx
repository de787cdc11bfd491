import type { ImportPlan } from '@rackmates/core/import/plan/planImport';
import { FREE_HISTORY_DAYS, isDayLocked } from '@rackmates/core/premium/gates';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Column, Header, IconDisc, Perk, Screen, Scroll, Text } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/data/sync';
import { usePremium } from '../../../hooks/premium/usePremium';
import { space, themedStyles } from '../../../theme';
import { formatSpan, PlanFigures } from './PlanFigures';

function WhatNow({ plan }: { plan: ImportPlan }) {
  const isOffline = useIsOffline();
  const { firstOpenDay } = usePremium();
  return (
    <>
      <Perk
        icon="flash"
        color="link"
        title="Pick up where you left off"
        detail="Repeat any workout from Log"
      />
      <Perk
        icon={isOffline ? 'cloud-offline' : 'cloud-upload'}
        color="gain"
        title="Saved on this phone"
        detail={isOffline ? 'It uploads when you’re back online' : 'It uploads in the background'}
      />
      {plan.workouts.some(({ day }) => isDayLocked(day, firstOpenDay)) && (
        <Perk
          icon="time"
          color="premiumBright"
          title="All of it counts"
          detail={`Records and totals use every workout. Browsing back past ${FREE_HISTORY_DAYS} days needs Premium`}
        />
      )}
    </>
  );
}

interface StoringStepProps {
  plan: ImportPlan;
  /** Known once the import is done. */
  prs: number | undefined;
  progress: ReactNode;
}

export function StoringStep({ plan, prs, progress }: StoringStepProps) {
  const navigation = useNavigation();
  const isDone = prs !== undefined;
  const header = (
    <Header wayOut="none" tone="logged">
      <Column centered gap="sm">
        <IconDisc icon={isDone ? 'checkmark' : 'arrow-down'} color="onLight" ground="gain" size={64} />
        <Text role="heading" variant="title" centered>
          {isDone ? 'Your history is in' : 'Bringing it in'}
        </Text>
        <Text variant="secondary" color="onLogged">
          {formatSpan(plan)}
        </Text>
      </Column>
      <Column style={styles.figures}>
        <PlanFigures plan={plan} prs={prs} />
      </Column>
    </Header>
  );
  return (
    <Screen
      header={header}
      footer={
        progress ?? (
          <Button
            label="Open Log"
            onPress={() => navigation.navigate('Tabs', { screen: 'Log' }, { pop: true })}
          />
        )
      }
    >
      <Scroll contentContainerStyle={styles.content}>
        {isDone ? (
          <WhatNow plan={plan} />
        ) : (
          <Text color="muted" centered>
            It is safe to stop. The same file carries on from there.
          </Text>
        )}
      </Scroll>
    </Screen>
  );
}

const styles = themedStyles(() => ({
  figures: { paddingHorizontal: space.xl, paddingVertical: space.xs },
  content: { paddingTop: space.xl, gap: space.lg },
}));
