import { useRecentDigests } from '../../hooks/data/digests';
import { LogList } from './LogList';
import { useLastFocusedValue } from './useLastFocusedValue';

/** Absorbs focus changes, and history changes while unfocused, so that neither re-renders `LogList`. */
export function LogScreen() {
  return <LogList history={useLastFocusedValue(useRecentDigests())} />;
}
