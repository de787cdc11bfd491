import { Header, Screen, Scroll, Skeleton } from '../../components/ui';
import { useRecentDigests } from '../../hooks/data/digests';
import { LogList } from './LogList';
import { useLastFocusedValue } from './useLastFocusedValue';

/** Absorbs focus changes, and history changes while unfocused, so that neither re-renders `LogList`. */
export function LogScreen() {
  const history = useLastFocusedValue(useRecentDigests());
  if (history) return <LogList history={history} />;
  // A deep link mounts Log under another screen, where only a back swipe reveals it.
  return (
    <Screen header={<Header title="Log" wayOut="none" />}>
      <Scroll>
        <Skeleton height={128} />
      </Scroll>
    </Screen>
  );
}
