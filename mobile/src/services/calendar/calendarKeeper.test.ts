import { newSplit } from '@rackmates/core/splits/building';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyCalendarPlan, countOwnEvents } from './calendarKeeper';

const NOW = new Date('2027-01-11T06:00').getTime();

function planAt(hour) {
  const days = [0, 2, 4].map((weekday) => ({
    id: `${weekday}`,
    name: 'Full',
    weekday,
    exerciseIds: ['squat'],
  }));
  const schedule = { startDate: '2027-01-11', timeOfDay: hour * 60, calendarDeviceId: 'phone' };
  const split = { ...newSplit('split', { name: 'Basics', days }), ...schedule };
  return { userId: 'noor', deviceId: 'phone', split, exerciseName: String };
}

function aCalendar() {
  const state = { events: [], writesLeft: Infinity };
  async function write(change) {
    if (state.writesLeft-- <= 0) throw new Error('The calendar failed');
    state.events = change(state.events);
  }
  const calendar = {
    list: async () =>
      state.events.map((event) => ({
        ...event,
        remove: () => write((all) => all.filter((one) => one !== event)),
      })),
    async add(events) {
      for (const event of events) await write((all) => [...all, event]);
    },
  };
  return { state, calendar };
}

test('two passes started together write each event once', async () => {
  const { calendar } = aCalendar();
  await Promise.all([
    applyCalendarPlan(calendar, planAt(18), NOW),
    applyCalendarPlan(calendar, planAt(18), NOW),
  ]);
  expect(await countOwnEvents(calendar, 'noor', NOW)).toBe(24);
});

test('wherever a rescheduling fails, no day has two events, and the next pass completes it', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(47), async (writes) => {
      const { state, calendar } = aCalendar();
      await applyCalendarPlan(calendar, planAt(18), NOW);
      state.writesLeft = writes;
      await expect(applyCalendarPlan(calendar, planAt(7), NOW)).rejects.toThrow();
      const days = state.events.map((event) => new Date(event.startsAt).toDateString());
      expect(new Set(days).size).toBe(days.length);

      state.writesLeft = Infinity;
      await applyCalendarPlan(calendar, planAt(7), NOW);
      expect(state.events.map((event) => new Date(event.startsAt).getHours())).toEqual(Array(24).fill(7));
    }),
  );
});
