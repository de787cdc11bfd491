import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shiftDay } from '../time/day';
import { boardWeek, mondayIn } from './week';

const weekAt = (instant, timeZone) => boardWeek(mondayIn(instant, timeZone), timeZone, instant);

test('in Kolkata, 00:55 on a Monday is in the new week', () => {
  expect(mondayIn(Date.parse('2027-01-11T00:55+05:30'), 'Asia/Kolkata')).toBe('2027-01-11');
});

test('in Berlin, the week of the spring clock change is an hour short', () => {
  expect(weekAt(Date.parse('2027-03-24T12:00Z'), 'Europe/Berlin')).toMatchObject({
    startsAt: Date.parse('2027-03-21T23:00Z'),
    endsAt: Date.parse('2027-03-28T22:00Z'),
  });
});

test('the same point last week is the same wall-clock time, across a clock change', () => {
  const { samePointLastWeek } = weekAt(Date.parse('2027-03-30T18:30+02:00'), 'Europe/Berlin');
  expect(samePointLastWeek).toBe(Date.parse('2027-03-23T18:30+01:00'));
});

test('a week that is over is compared with the whole week before it', () => {
  const week = boardWeek('2027-01-04', 'UTC', Date.parse('2027-02-03T09:00Z'));
  expect(week.samePointLastWeek).toBe(week.startsAt - 1);
});

test('a week runs from the first instant of one local Monday to that of the next, in any zone', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });
  fc.assert(
    fc.property(zones, instants, (timeZone, now) => {
      const localDay = new Intl.DateTimeFormat('sv', { timeZone }).format;
      const { monday, startsAt, endsAt } = weekAt(now, timeZone);
      expect(startsAt <= now && now < endsAt).toBe(true);
      expect([startsAt - 1, startsAt, endsAt - 1, endsAt].map(localDay)).toEqual(
        [-1, 0, 6, 7].map((days) => shiftDay(monday, days)),
      );
    }),
  );
});
