import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';

/** Has server reads wait while offline, and refresh on reconnecting and on waking. */
export function useQuerySignals(): void {
  const { online, foreground } = useServices();
  useEffect(() => {
    onlineManager.setEventListener((setOnline) => {
      setOnline(online.current());
      return online.subscribe(setOnline);
    });
    focusManager.setEventListener(foreground.subscribe);
  }, [online, foreground]);
}
