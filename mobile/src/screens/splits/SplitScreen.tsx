import { scheduleSplit, scheduleStatus } from '@rackmates/core/splits/schedule';
import type { Split } from '@rackmates/core/splits/split';
import { dayOf } from '@rackmates/core/time/day';
import { MINUTE } from '@rackmates/core/time/spans';
import { useState } from 'react';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import { EmptyState, Header, IconButton, Screen, Scroll, Skeleton } from '../../components/ui';
import { usePreferences, useSplits } from '../../hooks/data/account';
import { useSyncStatus } from '../../hooks/data/sync';
import { usePremium } from '../../hooks/premium/usePremium';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/screenTable';
import { space, themedStyles } from '../../theme';
import { LapseNotice } from './LapseNotice';
import { ScheduleAction } from './ScheduleAction';
import { ScheduleCard } from './ScheduleCard';
import { summariseSplit } from './SplitCard';
import { SplitDays } from './SplitDays';
import { useSplitMenu } from './useSplitMenu';
import { WeekDots } from './WeekDots';

function SplitDetail({ split }: { split: Split }) {
  const { isPremium } = usePremium();
  const { activeSplitId, calendarSync } = usePreferences();
  const isActive = activeSplitId === split.id;
  const openMenu = useSplitMenu(split, isActive);
  const [timeOfDay = split.timeOfDay, setTimeOfDay] = useState<number>();
  const now = useNow(MINUTE);
  const today = dayOf(now);

  const awaitsCalendar = calendarSync && split.calendarDeviceId === null;
  const stage = isActive && !awaitsCalendar ? scheduleStatus(split, today).stage : 'unscheduled';
  const isSettled = stage === 'running' && timeOfDay === split.timeOfDay;

  const header = (
    <Header
      tone="premium"
      title={split.name}
      subtitle={summariseSplit(split, isActive, today)}
      actions={
        <IconButton label="Split options" icon="ellipsis-horizontal" ground="veil" onPress={openMenu} />
      }
    >
      <WeekDots days={split.days} />
    </Header>
  );
  const footer = <ScheduleAction split={split} stage={stage} timeOfDay={timeOfDay} isSettled={isSettled} />;

  return (
    <Screen header={header} footer={footer}>
      <Scroll contentContainerStyle={styles.page}>
        <LapseNotice />
        <ScheduleCard
          split={isSettled ? split : scheduleSplit(split, timeOfDay, now)}
          today={today}
          onTimeChange={setTimeOfDay}
        />
        <SplitDays days={split.days} canStart={isPremium} />
      </Scroll>
    </Screen>
  );
}

function MissingSplit() {
  const isRestoring = useSyncStatus().restoring !== null;
  return (
    <Screen header={<Header title="Split" />}>
      <Scroll>
        <OfflineBanner />
        {isRestoring ? (
          <Skeleton />
        ) : (
          <EmptyState
            icon="calendar"
            color="muted"
            title="This split was deleted"
            message="The workouts that you logged with it are still on Log."
          />
        )}
      </Scroll>
    </Screen>
  );
}

const styles = themedStyles(() => ({
  page: { paddingTop: space.md, paddingBottom: space.xs },
}));

export function SplitScreen({ route }: ScreenProps<'Split'>) {
  const split = useSplits().find(({ id }) => id === route.params.splitId);
  return split ? <SplitDetail split={split} /> : <MissingSplit />;
}
