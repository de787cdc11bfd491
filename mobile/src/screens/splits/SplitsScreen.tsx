import { SCHEDULE_WEEKS, type Split } from '@rackmates/core/splits/split';
import { STARTERS } from '@rackmates/core/splits/starters';
import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, Header, Screen, Scroll, SectionTitle } from '../../components/ui';
import { useSplits } from '../../hooks/data/account';
import { usePremium } from '../../hooks/premium/usePremium';
import { useActiveSplit } from '../../hooks/splits/useActiveSplit';
import { useToday } from '../../hooks/useNow';
import { LapseNotice } from './LapseNotice';
import { SplitCard } from './SplitCard';
import { StarterCard } from './StarterCard';

export function SplitsScreen() {
  const navigation = useNavigation();
  const { isPremium, unlock } = usePremium();
  const today = useToday();
  const splits = useSplits();
  const active = useActiveSplit();
  const others = splits.filter((split) => split !== active);

  async function create(starter?: string) {
    if (await unlock('splits')) navigation.navigate('SplitBuilder', starter ? { starter } : undefined);
  }

  const cardFor = (split: Split) => (
    <SplitCard
      key={split.id}
      split={split}
      isActive={split === active}
      today={today}
      onPress={() => navigation.navigate('Split', { splitId: split.id })}
    />
  );

  return (
    <Screen
      header={<Header title="Splits" />}
      footer={<Button label="New split" icon={isPremium ? 'add' : 'lock-closed'} onPress={() => create()} />}
    >
      <Scroll>
        {splits.length === 0 ? (
          <>
            <EmptyState
              icon="calendar"
              color="premiumBright"
              title="Plan your week once"
              message={`Pick your days and lifts. They fill your calendar for ${SCHEDULE_WEEKS} weeks, and each one starts from Log in a tap.`}
            />
            {STARTERS.map((starter) => (
              <StarterCard key={starter.name} starter={starter} onPress={() => create(starter.name)} />
            ))}
          </>
        ) : (
          <LapseNotice />
        )}
        {active && cardFor(active)}
        {active && others.length > 0 && <SectionTitle title="Other splits" />}
        {others.map(cardFor)}
      </Scroll>
    </Screen>
  );
}
