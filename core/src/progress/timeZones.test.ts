import { afterEach, expect, test, vi } from 'vitest';
import { aDigest } from '../../test/digests';
import { dayOf, weekdayOf } from '../time/day';
import { barsOf } from './bars';
import { comparableWorkouts } from './comparison';
import { groupWorkouts } from './groups';
import { calendarPeriod, periodBefore } from './period';
import { sliceByRange } from './sliceByRange';

const travelTo = (timeZone) => vi.stubEnv('TZ', timeZone);
afterEach(() => vi.unstubAllEnvs());

test('in Kolkata, 00:55 on Monday is Monday and the new week', () => {
  travelTo('Asia/Kolkata');
  const today = dayOf(new Date('2027-01-10T19:25Z'));
  expect(weekdayOf(today)).toBe(0);
  expect(calendarPeriod('week', today).from).toBe('2027-01-11');
});

test('training from Sunday 23:55 to Monday 00:40 is one workout, in Sunday’s week on Log and Progress', () => {
  const digests = [aDigest('2027-01-10T23:55', { endedAt: new Date('2027-01-11T00:40').getTime() })];
  expect([...groupWorkouts('week', digests).keys()]).toEqual(['2027-01-04']);
  expect(sliceByRange(digests, calendarPeriod('week', '2027-01-10'))).toHaveLength(1);
  expect(sliceByRange(digests, calendarPeriod('week', '2027-01-11'))).toHaveLength(0);
});

test('in Berlin, the week of 22 March 2027 runs from 21 March 23:00 to 28 March 22:00 UTC', () => {
  travelTo('Europe/Berlin');
  const week = calendarPeriod('week', '2027-03-22');
  const edges = ['2027-03-21T22:59Z', '2027-03-21T23:00Z', '2027-03-28T21:59Z', '2027-03-28T22:00Z'];
  const digests = edges.toReversed().map((start) => aDigest(start));
  expect(sliceByRange(digests, week)).toEqual(digests.slice(1, 3));
  expect(barsOf(digests, week).map(({ totals }) => totals.workouts)).toEqual([1, 0, 0, 0, 0, 0, 1]);
});

test('the same point last week is the same wall-clock time, across a clock change', () => {
  travelTo('Europe/Berlin');
  const period = calendarPeriod('week', '2027-03-29');
  const now = new Date('2027-03-29T18:30').getTime();
  expect(
    comparableWorkouts([aDigest('2027-03-22T18:00')], { period, before: periodBefore(period), now }),
  ).toHaveLength(1);
});

test('travel does not move a workout to another week', () => {
  travelTo('Pacific/Auckland');
  const digests = [aDigest('2027-01-11T07:00')];
  travelTo('America/Los_Angeles');
  expect(dayOf(digests[0].startedAt)).toBe('2027-01-10');
  expect([...groupWorkouts('week', digests).keys()]).toEqual(['2027-01-11']);
});
