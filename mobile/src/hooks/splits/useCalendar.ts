import type { Split } from '@rackmates/core/splits/split';
import { useMemo } from 'react';
import { applyCalendarPlan } from '../../services/calendar/calendarKeeper';
import { calendarMemory } from '../../storage/calendarMemory';
import { useExerciseLookup, useMe } from '../data/account';
import { useServices } from '../useServices';

/** This device's calendar. `split` is the one whose sessions belong there, or null for none. */
export function useCalendar() {
  const { calendar, keyValue, newId, now } = useServices();
  const userId = useMe().id;
  const exerciseOf = useExerciseLookup();

  return useMemo(() => {
    const memory = calendarMemory(keyValue, userId);
    const exerciseName = (id: string) => exerciseOf(id).name;

    async function write(split: Split | null) {
      const deviceId = await memory.readDeviceId();
      if (deviceId === null || !(await calendar.hasAccess())) return;
      await memory.noteBegun();
      await applyCalendarPlan(calendar, { userId, deviceId, split, exerciseName }, now());
      await memory.noteWritten(split);
    }

    return {
      write,
      /** Writes only what has changed since last time, so that an event deleted by hand stays deleted. */
      async follow(split: Split | null) {
        if (!(await memory.isWritten(split))) await write(split);
      },
      /** The split with this device as its writer, unless access is refused here and another already writes. */
      async takeOver(split: Split): Promise<Split> {
        if (!(await calendar.requestAccess()) && split.calendarDeviceId !== null) return split;
        return { ...split, calendarDeviceId: await memory.ensureDeviceId(newId) };
      },
    };
  }, [calendar, keyValue, newId, now, userId, exerciseOf]);
}
