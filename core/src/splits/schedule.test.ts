import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { aSplit } from '../../test/splitBuilders';
import { DAY, HOUR } from '../time/spans';
import { plannedSessions, scheduledSessions, scheduleSplit, scheduleStatus } from './schedule';

afterEach(() => vi.unstubAllEnvs());

const at = (wallClock) => new Date(wallClock).getTime();

test('a schedule starts today if its time is still ahead, and otherwise tomorrow', () => {
  expect(scheduleSplit(aSplit(), 18 * 60, at('2027-01-11T17:59')).startDate).toBe('2027-01-11');
  expect(scheduleSplit(aSplit(), 18 * 60, at('2027-01-11T18:00')).startDate).toBe('2027-01-12');
});

test('three weekdays always give 24 sessions, all of them ahead', () => {
  vi.stubEnv('TZ', 'America/Santiago');
  const instant = fc.integer({ min: at('2027-01-01T00:00'), max: at('2029-01-01T00:00') });
  fc.assert(
    fc.property(instant, fc.nat(24 * 60 - 1), (now, timeOfDay) => {
      const sessions = scheduledSessions(scheduleSplit(aSplit(), timeOfDay, now));
      expect(sessions.map((session) => session.startsAt > now)).toEqual(Array(24).fill(true));
    }),
  );
});

test('the chosen time of day holds across a clock change', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const [friday, monday] = scheduledSessions(aSplit({ startDate: '2027-03-26', timeOfDay: 18 * 60 + 30 }));
  expect(new Date(friday.startsAt).toISOString()).toBe('2027-03-26T17:30:00.000Z');
  expect(monday.startsAt - friday.startsAt).toBe(3 * DAY - HOUR);
});

test('the offer to extend comes in the last seven days', () => {
  const split = aSplit({ startDate: '2027-01-11' });
  const stages = ['2027-02-28', '2027-03-01', '2027-03-07', '2027-03-08'].map(
    (today) => scheduleStatus(split, today).stage,
  );
  expect(stages).toEqual(['running', 'lastWeek', 'lastWeek', 'over']);
  expect(scheduleStatus(aSplit(), '2027-01-11').stage).toBe('unscheduled');
});

test('today keeps its split day when the schedule only starts tomorrow', () => {
  const [first] = plannedSessions(aSplit({ startDate: '2027-01-12' }), '2027-01-11', true);
  expect([first.day, first.splitDay.name]).toEqual(['2027-01-11', 'Push']);
});

test('after a lapse a schedule runs to its end and no further', () => {
  const split = aSplit({ startDate: '2027-01-11' });
  expect(plannedSessions(split, '2027-03-04', false).map(({ day }) => day)).toEqual(['2027-03-05']);
  expect(plannedSessions(split, '2027-03-08', false)).toEqual([]);
  expect(plannedSessions(split, '2027-03-08', true)).toHaveLength(3);
});
