import { setImmediate as quiet } from 'node:timers/promises';
import { DAY } from '@rackmates/core/time/spans';
import { retryItem } from '@rackmates/mobile/src/store/queue/thunks';
import type { AppStore } from '@rackmates/mobile/src/store/store';
import { exchangeWithServer } from '@rackmates/mobile/src/store/sync/exchange';
import { pushImports } from '@rackmates/mobile/src/store/sync/push';
import { syncRequested } from '@rackmates/mobile/src/store/sync/syncSlice';
import { breakDown } from '../../support/memoryKeyValue';
import type { Airwaves } from './airwaves';
import type { Move } from './turn';

const LANES = [exchangeWithServer, pushImports].map((step) => ({ step, busy: new WeakSet<AppStore>() }));

/** The engine's lanes with the schedule in place of their timers. A step that fails runs again on a later turn. */
function runLanes(store: AppStore) {
  for (const { step, busy } of LANES.filter((lane) => !lane.busy.has(store))) {
    busy.add(store);
    void Promise.allSettled([store.dispatch(step())]).then(() => busy.delete(store));
  }
}

const request =
  (fate: Parameters<Airwaves['decide']>[0]): Move =>
  async ({ phone, airwaves, dice }) => {
    if (dice % 3 > 0) phone.dispatch(syncRequested());
    runLanes(phone.store);
    await quiet();
    await airwaves.decide(fate, dice);
  };

function failFor(accesses: number) {
  return () => {
    if (accesses-- > 0) breakDown();
  };
}

/** Each with how often it happens. */
export const worldMoves: Record<string, [weight: number, Move]> = {
  deliver: [50, request('deliver')],
  drop: [2, request('drop')],
  loseReply: [5, request('loseReply')],
  delayReply: [5, request('delayReply')],
  delayRequest: [4, request('delayRequest')],
  repeat: [4, request('repeat')],
  answer400: [4, request('answer400')],
  answer401: [1, request('answer401')],
  answer429: [1, request('answer429')],
  answer503: [1, request('answer503')],
  answer502AfterApplying: [1, request('answer502AfterApplying')],
  answerFromCaptivePortal: [1, request('answerFromCaptivePortal')],
  landSlowReply: [8, ({ airwaves, dice }) => airwaves.landSlowReply(dice)],
  landLateRequest: [4, ({ airwaves, dice }) => airwaves.landLateRequest(dice)],
  passFourHoursOnServer: [2, (turn) => turn.passFourHoursOnServer()],
  setClockWrong: [2, ({ phone, dice }) => phone.clock.set(Date.now() + (dice - 500) * DAY)],
  retryFailed: [2, ({ phone }) => phone.state.queue.forEach(({ id }) => phone.dispatch(retryItem(id)))],
  killAfterSomeWrites: [
    6,
    ({ phone, dice }) => {
      let writesLeft = dice % 16;
      phone.storage.beforeWrite = () => {
        if (writesLeft-- === 0) phone.kill();
      };
    },
  ],
  failWrites: [2, ({ phone, dice }) => (phone.storage.beforeWrite = failFor(dice % 60))],
  failReads: [2, ({ phone, dice }) => (phone.storage.beforeRead = failFor(dice % 8))],
};
