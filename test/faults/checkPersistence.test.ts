import { selectDraft } from '@rackmates/mobile/src/store/live/selectors';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { afterEach, expect, vi } from 'vitest';
import { liveScreen } from '../support/liveScreen';
import { test as base } from '../support/phoneTest';

const test = base.extend({
  /** A phone that has just checked a set, and on which no timer has fired since. */
  async checkedPhone({ phone }, provide) {
    const screen = liveScreen(phone);
    await screen.add('bench-press');
    screen.type('load', 60);
    screen.type('reps', 5);
    await phone.saved();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    screen.check();
    await provide(phone);
  },
});

afterEach(() => vi.useRealTimers());

async function readFirstRowAfterKill(phone, lifter) {
  await flushMicrotasks();
  await phone.launch(lifter);
  return selectDraft(phone.state).blocks[0].rows[0];
}

test('a checked set is stored in the next task', async ({ checkedPhone, lifter }) => {
  vi.advanceTimersByTime(0);
  expect((await readFirstRowAfterKill(checkedPhone, lifter)).completedAt).toEqual(expect.any(Number));
});

test('a checked set is stored if the app is backgrounded before the next task', async ({
  checkedPhone,
  lifter,
}) => {
  checkedPhone.foreground.set(false);
  expect((await readFirstRowAfterKill(checkedPhone, lifter)).completedAt).toEqual(expect.any(Number));
});
