import { HEARTBEAT_EVERY } from '@rackmates/core/crew/presence';
import { useEffect, useEffectEvent } from 'react';
import { sendHeartbeat } from '../../api/crew';
import { useApi } from '../useApi';
import { useServices } from '../useServices';
import { useLiveStatus } from '../workout/useLiveStatus';
import { useRealtime } from './useRealtime';

/** Keeps the request out of the frame that draws a checked set. */
const SETTLE_MS = 150;

/** Tells the crew about the live workout. It goes straight to the server, never through the sync queue. */
export function useHeartbeat(): void {
  const api = useApi();
  const { now, online, foreground } = useServices();
  const { connected } = useRealtime();
  const status = useLiveStatus();

  const beat = useEffectEvent(() => {
    if (!status || !online.current()) return;
    const { workoutId, startedAt, exerciseName, lastPr } = status;
    const elapsedMs = Math.max(0, Math.round(now() - startedAt));
    // The next beat makes up for one that is lost.
    sendHeartbeat(api, { workoutId, elapsedMs, exerciseName, lastPr }).catch(() => undefined);
  });

  useEffect(() => {
    if (!status) return;
    const first = setTimeout(() => beat(), SETTLE_MS);
    const repeat = setInterval(() => beat(), HEARTBEAT_EVERY);
    const stops = [connected, online, foreground].map((signal) =>
      signal.subscribe((isOn) => {
        if (isOn) beat();
      }),
    );
    return () => {
      clearTimeout(first);
      clearInterval(repeat);
      stops.forEach((stop) => stop());
    };
  }, [status, connected, online, foreground]);
}
