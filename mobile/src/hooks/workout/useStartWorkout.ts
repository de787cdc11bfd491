import { nameOf } from '@rackmates/core/live/draft';
import { hasLoggedSet } from '@rackmates/core/live/finishing';
import type { SplitDay } from '@rackmates/core/splits/split';
import { useNavigation } from '@react-navigation/native';
import { useDialog } from '../../components/ui';
import { useAppStore } from '../../store/hooks';
import { discardLive, finishLive } from '../../store/live/ending';
import { selectDraft } from '../../store/live/selectors';
import { startLive } from '../../store/live/starting';
import { useRepeatable } from './useRepeatable';

/** Starts a workout, empty or planned, and opens it. With one already live, it asks first. */
export function useStartWorkout() {
  const store = useAppStore();
  const navigation = useNavigation();
  const dialog = useDialog();
  const loadRepeatable = useRepeatable();

  async function mayEndLive() {
    const live = selectDraft(store.getState());
    if (!live || live.blocks.length === 0) return true;
    return dialog.confirm({
      title: `${nameOf(live)} is still going`,
      message: hasLoggedSet(live)
        ? 'Finishing it keeps every set you checked.'
        : 'It has no checked sets yet.',
      confirmLabel: hasLoggedSet(live) ? 'Finish it and start' : 'Discard it and start',
      cancelLabel: 'Go back to it',
    });
  }

  return async function start({ repeatOf, splitDay }: { repeatOf?: string; splitDay?: SplitDay } = {}) {
    if (await mayEndLive()) {
      const repeat = repeatOf === undefined ? undefined : await loadRepeatable(repeatOf);
      if (repeat === null) return;
      const live = selectDraft(store.getState());
      if (live) store.dispatch(hasLoggedSet(live) ? finishLive() : discardLive());
      await store.dispatch(startLive({ repeat, splitDay }));
    }
    navigation.navigate('LiveWorkout', undefined, { pop: true });
  };
}
