import { expect, test } from 'vitest';
import { allTime, calendarPeriod, periodAfter, periodBefore, withEnd } from './period';

const today = '2027-01-07';

test('a week runs from Monday to Sunday, and a month and a year from their first day to their last', () => {
  expect(calendarPeriod('week', '2027-01-03')).toMatchObject({ from: '2026-12-28', to: '2027-01-03' });
  expect(calendarPeriod('month', '2028-02-10')).toMatchObject({ from: '2028-02-01', to: '2028-02-29' });
  expect(calendarPeriod('year', today)).toMatchObject({ from: '2027-01-01', to: '2027-12-31' });
});

test('stepping from a long month lands on the whole of a short one', () => {
  expect(periodBefore(calendarPeriod('month', '2026-03-31'))).toEqual(calendarPeriod('month', '2026-02-01'));
  expect(periodAfter(calendarPeriod('month', '2026-01-31'), today)).toEqual(
    calendarPeriod('month', '2026-02-01'),
  );
});

test('a custom range steps by its own length, both end days included', () => {
  const tenDays = { kind: 'custom', from: '2026-12-11', to: '2026-12-20' };
  expect(periodBefore(tenDays)).toMatchObject({ from: '2026-12-01', to: '2026-12-10' });
  expect(periodAfter(tenDays, today)).toMatchObject({ from: '2026-12-21', to: '2026-12-30' });
});

test('there is no stepping into the future, or out of all time', () => {
  expect(periodAfter(calendarPeriod('week', today), today)).toBeNull();
  expect(periodBefore(allTime(null, today))).toBeNull();
  expect(periodBefore(calendarPeriod('year', '1970-06-01'))).toBeNull();
});

test('all time holds every workout, also one dated tomorrow', () => {
  expect(allTime({ from: '2020-05-04', to: '2026-01-01' }, today)).toMatchObject({
    from: '2020-05-04',
    to: today,
  });
  expect(allTime({ from: '2027-01-08', to: '2027-01-08' }, today)).toMatchObject({
    from: today,
    to: '2027-01-08',
  });
});

test('an end before the start cannot be chosen', () => {
  const range = { from: '2026-12-10', to: '2026-12-20' };
  expect(withEnd(range, 'to', '2026-12-15')).toMatchObject({ from: '2026-12-10', to: '2026-12-15' });
  expect(withEnd(range, 'to', '2026-12-01')).toMatchObject({ from: '2026-12-01', to: '2026-12-01' });
  expect(withEnd(range, 'from', '2026-12-25')).toMatchObject({ from: '2026-12-25', to: '2026-12-25' });
});
