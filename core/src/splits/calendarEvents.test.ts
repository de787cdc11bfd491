import { expect, test } from 'vitest';
import { aSplit } from '../../test/splitBuilders';
import { DAY } from '../time/spans';
import { calendarChanges } from './calendarEvents';

const NOW = new Date('2027-01-11T09:00').getTime();
const split = aSplit({ startDate: '2027-01-11', calendarDeviceId: 'phone' });
const dentist = { title: 'Push · Push Pull Legs', notes: '', startsAt: NOW + DAY, endsAt: NOW + 2 * DAY };

function kept(events, overrides = {}, now = NOW) {
  const plan = { userId: 'noor', deviceId: 'phone', split, exerciseName: (id) => id, ...overrides };
  const { remove, add } = calendarChanges(events, plan, now);
  return [...events.filter((event) => !remove.includes(event)), ...add];
}

test('an event names its day and lists its exercises in order', () => {
  const events = kept([]);
  expect(events).toHaveLength(24);
  expect(events[0].title).toBe('Push · Push Pull Legs');
  expect(events[0].notes).toMatch(/^bench-press\noverhead-press\n/);
});

test('scheduling again never doubles an event, whatever was left or copied', () => {
  const events = kept([]);
  expect(kept(events)).toEqual(events);
  expect(kept(events.slice(0, 10))).toEqual(events);
  expect(kept([...events, { ...events[3] }])).toEqual(events);
});

test('an edit replaces future events and leaves past ones', () => {
  const titles = kept(kept([]), { split: { ...split, name: 'PPL' } }, NOW + 7 * DAY).map(
    ({ title }) => title,
  );
  expect(titles).toHaveLength(24);
  expect(titles.filter((title) => title.endsWith('PPL'))).toHaveLength(21);
});

test('only our own events are removed: not a look-alike, and not another account’s', () => {
  const theirs = [dentist, ...kept([], { userId: 'ines' })];
  expect(kept(kept(theirs), { split: null })).toEqual(theirs);
});

test('a device that takes over a shared calendar replaces the other’s events, which then leaves them be', () => {
  const takenOver = { ...split, calendarDeviceId: 'tablet' };
  const shared = kept(kept([]), { deviceId: 'tablet', split: takenOver });
  expect(shared).toHaveLength(24);
  expect(kept(shared, { split: takenOver })).toEqual(shared);
});

test('a device that another took over from clears its own calendar', () => {
  expect(kept(kept([]), { split: { ...split, calendarDeviceId: 'tablet' } })).toEqual([]);
});
