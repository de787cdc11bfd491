import { dayOf, type Day } from '@rackmates/core/time/day';
import { MINUTE } from '@rackmates/core/time/spans';
import { useEffect, useState } from 'react';
import { useServices } from './useServices';

function useClockReading<Reading>(everyMs: number, read: (now: number) => Reading): Reading {
  const { now, foreground } = useServices();
  const [reading, setReading] = useState(() => read(now()));
  useEffect(() => {
    const refresh = () => setReading(read(now()));
    const timer = setInterval(refresh, everyMs);
    const stopWatching = foreground.subscribe(refresh);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [everyMs, read, now, foreground]);
  return reading;
}

/** The time, redrawing its caller at this interval and when the app wakes. */
export const useNow = (everyMs: number): number => useClockReading(everyMs, Number);

/** Redraws its caller only when the day changes. */
export const useToday = (): Day => useClockReading(MINUTE, dayOf);
