import type { Split } from '@rackmates/core/splits/split';
import type { KeyValueStore } from '../services/keyValue/keyValue';
import { accountKey } from './accountKeys';

/** It belongs to the device and says nothing of a lifter, so it outlasts a sign-out. */
const DEVICE_ID_KEY = 'calendarDeviceId';

// Lists and not objects, because a split comes back from the server with its keys in another order.
const outline = (split: Split | null) =>
  split === null
    ? ''
    : JSON.stringify([
        [split.name, split.startDate, split.weeks, split.timeOfDay, split.calendarDeviceId],
        split.days.map((day) => [day.name, day.weekday, day.exerciseIds]),
      ]);

/** What this device remembers of the schedule that it last put into its calendar. */
export function calendarMemory(keyValue: KeyValueStore, userId: string) {
  const writtenKey = accountKey(userId, 'calendar');
  const readDeviceId = () => keyValue.getItem(DEVICE_ID_KEY);
  return {
    readDeviceId,
    async ensureDeviceId(newId: () => string) {
      const deviceId = (await readDeviceId()) ?? newId();
      await keyValue.setItem(DEVICE_ID_KEY, deviceId);
      return deviceId;
    },
    isWritten: async (split: Split | null) => ((await keyValue.getItem(writtenKey)) ?? '') === outline(split),
    /** Matches no schedule, so a pass that stops halfway is followed up whatever happens to the split next. */
    noteBegun: () => keyValue.setItem(writtenKey, 'begun'),
    noteWritten: (split: Split | null) => keyValue.setItem(writtenKey, outline(split)),
  };
}
