import { MINUTE } from '@rackmates/core/time/spans';
import { useEffect } from 'react';
import { useToast } from '../../components/ui';
import { formatTime } from '../../format/dates';
import { selectIndex } from '../../store/history/selectors';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { autoFinish } from '../../store/live/ending';
import { watchRest } from '../../store/live/restAlerts';
import { selectDraft } from '../../store/live/selectors';
import { loadPast } from '../../store/live/starting';
import { useServices } from '../useServices';
import { useIsLive } from './useLiveStatus';

function useAutoFinish(isLive: boolean) {
  const store = useAppStore();
  const { foreground } = useServices();
  const toast = useToast();
  useEffect(() => {
    if (!isLive) return;
    function finishIfForgotten() {
      const ended = store.dispatch(autoFinish());
      if (!ended?.endedAt) return;
      toast({
        message: `${ended.name} was left running. It’s saved as ending at ${formatTime(ended.endedAt)}.`,
      });
    }
    finishIfForgotten();
    const timer = setInterval(finishIfForgotten, MINUTE);
    const stopWaking = foreground.subscribe(finishIfForgotten);
    return () => {
      clearInterval(timer);
      stopWaking();
    };
  }, [isLive, store, foreground, toast]);
}

/** What a live workout needs whichever screen is open. */
export function useWorkoutUpkeep(): void {
  const store = useAppStore();
  const services = useServices();
  const isLive = useIsLive();
  const historyIndex = useAppSelector(selectIndex);

  useAutoFinish(isLive);
  useEffect(() => (isLive ? watchRest(store, services) : undefined), [isLive, store, services]);
  useEffect(() => (isLive ? services.keepAwake.hold() : undefined), [isLive, services]);
  // At launch, and whenever history changes under the workout, as it does while a new phone restores.
  useEffect(() => {
    const draft = selectDraft(store.getState());
    if (draft) void store.dispatch(loadPast(draft.blocks.map((block) => block.exerciseId)));
  }, [historyIndex, store]);
}
