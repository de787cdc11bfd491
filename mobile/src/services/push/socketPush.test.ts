import { isWanted } from '@rackmates/core/realtime/push';
import { DEFAULT_PREFERENCES } from '@rackmates/core/users/preferences';
import { expect, test, vi } from 'vitest';
import { createEventHub } from '../realtime/eventHub';
import { createSignal } from '../signals/signal';
import { socketPush } from './socketPush';

function receive(topic, { inFront = false, preferences = {} } = {}) {
  const [events, show, listener] = [createEventHub(), vi.fn(), vi.fn()];
  socketPush({
    events,
    notifications: { show },
    foreground: createSignal(inFront),
    wants: (message) => isWanted(message, { ...DEFAULT_PREFERENCES, ...preferences }),
  }).onMessage(listener);
  events.emit('push:message', { topic, title: 'Bo', body: '🔥', path: '/crew' });
  return { notified: show.mock.calls.length, heardInApp: listener.mock.calls.length };
}

test('a message raises a notification only while the app is not in front', () => {
  expect(receive('crew')).toEqual({ notified: 1, heardInApp: 0 });
  expect(receive('crew', { inFront: true })).toEqual({ notified: 0, heardInApp: 1 });
});

test.each([
  ['cheers', 'notifyCheers'],
  ['crew', 'notifyCrew'],
  ['rivalries', 'notifyRivalries'],
])('turning %s off silences that topic and no other', (topic, setting) => {
  const preferences = { [setting]: false };
  const silent = ['cheers', 'crew', 'rivalries'].filter(
    (each) => receive(each, { preferences }).notified === 0,
  );
  expect(silent).toEqual([topic]);
});
