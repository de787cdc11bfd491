import { scheduledSessions, scheduleSplit, scheduleStatus } from '@rackmates/core/splits/schedule';
import type { Split } from '@rackmates/core/splits/split';
import { dayOf } from '@rackmates/core/time/day';
import { MINUTE } from '@rackmates/core/time/spans';
import { useState } from 'react';
import { OfflineBanner } from '../../components/sync/OfflineBanner';
import {
  Button,
  EmptyState,
  Header,
  IconButton,
  Notice,
  Screen,
  Scroll,
  Skeleton,
} from '../../components/ui';
import { usePreferences, useSplits } from '../../hooks/data/account';
import { useSyncStatus } from '../../hooks/data/sync';
import { usePremium } from '../../hooks/premium/usePremium';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/screenTable';
import { space, themedStyles } from '../../theme';
import { CalendarNotice } from './CalendarNotice';
import { LapseNotice } from './LapseNotice';
import { ScheduleCard } from './ScheduleCard';
import { summariseSplit } from './SplitCard';
import { SplitDays } from './SplitDays';
import { useScheduling } from './useScheduling';
import { useSplitMenu } from './useSplitMenu';
import { WeekDots } from './WeekDots';

const ACTIONS = {
  unscheduled: 'Schedule',
  over: 'Schedule',
  running: 'Schedule again',
  lastWeek: 'Extend schedule',
};

function SplitDetail({ split }: { split: Split }) {
  const { isPremium } = usePremium();
  const { activeSplitId, calendarSync } = usePreferences();
  const isActive = activeSplitId === split.id;
  const openMenu = useSplitMenu(split, isActive);
  const { schedule, isBusy } = useScheduling(split);
  const [timeOfDay = split.timeOfDay, setTimeOfDay] = useState<number>();
  const now = useNow(MINUTE);
  const today = dayOf(now);

  const awaitsCalendar = calendarSync && split.calendarDeviceId === null;
  const stage = isActive && !awaitsCalendar ? scheduleStatus(split, today).stage : 'unscheduled';
  const isRunning = stage === 'running' || stage === 'lastWeek';
  const isSettled = stage === 'running' && timeOfDay === split.timeOfDay;
  const sessionsAhead = scheduledSessions(split).filter((session) => session.startsAt > now).length;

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
  const footer = (
    <>
      {isBusy && <Notice icon="calendar" message="Filling your calendar…" />}
      {!isBusy && isRunning && <CalendarNotice split={split} sessionsAhead={sessionsAhead} />}
      <Button
        label={ACTIONS[stage]}
        look={isSettled ? 'secondary' : 'primary'}
        icon={isPremium ? 'calendar' : 'lock-closed'}
        busy={isBusy}
        onPress={() => schedule(timeOfDay)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Scroll contentContainerStyle={styles.page}>
        <LapseNotice />
        <ScheduleCard
          split={isSettled ? split : scheduleSplit(split, timeOfDay, now)}
          today={today}
          onTimeChange={setTimeOfDay}
        />
        <SplitDays split={split} canStart={isPremium || isRunning} />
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
