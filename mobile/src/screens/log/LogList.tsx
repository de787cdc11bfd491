import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { TrainingCalendar } from '../../components/progress/TrainingCalendar';
import { Unread } from '../../components/progress/Unread';
import { SyncIndicator } from '../../components/sync/SyncIndicator';
import { Header, IconButton, pageContent, Screen, Sheet } from '../../components/ui';
import { useUnit } from '../../hooks/data/account';
import type { RecentDigests } from '../../hooks/data/digests';
import { usePremium } from '../../hooks/premium/usePremium';
import { useOpenWorkout } from '../../hooks/progress/useOpenWorkout';
import { useToday } from '../../hooks/useNow';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useStartWorkout } from '../../hooks/workout/useStartWorkout';
import { space, themedStyles, TOUCH_TARGET } from '../../theme';
import { LogItem } from './LogItem';
import { logRows, type LogRow } from './logRows';
import { NoWorkouts } from './NoWorkouts';
import { TodayPanel } from './TodayPanel';
import { useJumpToDay } from './useJumpToDay';

// A workout that was just finished belongs in view, and must not push "Start workout" off the top.
const LET_ROWS_SHIFT = { disabled: true };

export const LogList = memo(function LogList({ history }: { history: RecentDigests }) {
  const today = useToday();
  const unit = useUnit();
  const start = useStableCallback(useStartWorkout());
  const open = useOpenWorkout();
  const { firstOpenDay } = usePremium();
  const { data: digests, hasMore } = history;
  const rows = useMemo(() => logRows(digests ?? [], firstOpenDay, hasMore), [digests, firstOpenDay, hasMore]);
  const list = useRef<FlashListRef<LogRow>>(null);
  const jumpTo = useJumpToDay(list, rows, history.loadBackTo);
  const [calendarOpen, setCalendarOpen] = useState(false);
  useScrollToTop(list);

  const actions = (
    <>
      <SyncIndicator />
      <IconButton label="Calendar" icon="calendar-outline" onPress={() => setCalendarOpen(true)} />
    </>
  );
  return (
    <Screen header={<Header title="Log" wayOut="none" actions={actions} />}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => (
          <View style={styles.spaced}>
            <LogItem row={item} today={today} unit={unit} onOpen={open} onStart={start} />
          </View>
        )}
        ListHeaderComponent={<TodayPanel today={today} recent={digests ?? []} />}
        ListFooterComponent={
          hasMore ? (
            <Unread stored={history} count={2} height={128} />
          ) : digests?.length === 0 ? (
            <NoWorkouts />
          ) : null
        }
        ListFooterComponentStyle={styles.spaced}
        onEndReached={history.loadMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={LET_ROWS_SHIFT}
        contentContainerStyle={pageContent}
      />
      {calendarOpen && (
        <Sheet title="Jump to a day" onClose={() => setCalendarOpen(false)}>
          <View style={styles.sixWeeks}>
            <TrainingCalendar
              onPick={(day) => {
                setCalendarOpen(false);
                jumpTo(day);
              }}
            />
          </View>
        </Sheet>
      )}
    </Screen>
  );
});

const styles = themedStyles(() => ({
  spaced: { paddingTop: space.md },
  // As tall as the longest month, or the sheet would move its arrows from under the thumb.
  sixWeeks: { minHeight: 7.5 * TOUCH_TARGET },
}));
