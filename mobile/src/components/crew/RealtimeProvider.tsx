import { useEffect, useMemo, type ReactNode } from 'react';
import { fetchMe } from '../../api/me';
import { RealtimeContext } from '../../hooks/crew/useRealtime';
import { useApi } from '../../hooks/useApi';
import { useServices } from '../../hooks/useServices';

/** Loading Socket.IO and catching up must not compete with the first screen. */
const AFTER_FIRST_PAINT_MS = 600;

export function RealtimeProvider({ children }: { children: ReactNode }) {
  const { realtime, online, foreground } = useServices();
  const api = useApi();
  const connection = useMemo(() => {
    // If the session has ended, this meets the 401 that signs the phone out.
    const onDismissed = () => void fetchMe(api).catch(() => undefined);
    return realtime({ url: api.baseUrl, token: api.token ?? '', onDismissed });
  }, [realtime, api]);

  useEffect(() => {
    // Coming back to signal, or to the app, is worth a try at once, however long the backoff has grown.
    function follow() {
      if (!online.current()) connection.close();
      else if (!connection.connected.current()) connection.open();
    }
    const start = setTimeout(follow, AFTER_FIRST_PAINT_MS);
    const stops = [online.subscribe(follow), foreground.subscribe(follow)];
    return () => {
      clearTimeout(start);
      stops.forEach((stop) => stop());
      connection.close();
    };
  }, [connection, online, foreground]);

  return <RealtimeContext value={connection}>{children}</RealtimeContext>;
}
