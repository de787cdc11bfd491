import { SECOND } from '@rackmates/core/time/spans';
import { useEffect, useState } from 'react';
import { useServices } from '../useServices';

/** The time, redrawing its caller on each whole second from `anchor`, so that a clock never skips or repeats one. */
export function useTick(anchor: number): number {
  const { now, foreground } = useServices();
  const [time, setTime] = useState(now);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function wait() {
      const intoSecond = (((now() - anchor) % SECOND) + SECOND) % SECOND;
      timer = setTimeout(tick, SECOND - intoSecond);
    }
    function tick() {
      clearTimeout(timer);
      setTime(now());
      wait();
    }
    wait();
    const stopWaking = foreground.subscribe(tick);
    return () => {
      clearTimeout(timer);
      stopWaking();
    };
  }, [anchor, now, foreground]);
  return time;
}
