import { setImmediate as quiet } from 'node:timers/promises';
import type { SignedUp } from '@rackmates/dev/server/signUp';
import { StorageError } from '@rackmates/mobile/src/storage/StorageError';
import { fileEndedWorkouts } from '@rackmates/mobile/src/store/history/saveWorkout';
import fc from 'fast-check';
import { accountOnServer } from '../../support/accountOnServer';
import { working } from '../../support/networks';
import { createPhone, type Backend, type Phone } from '../../support/phone';
import { createAirwaves } from './airwaves';
import { createLedger } from './ledger';
import { lifterMoves } from './lifterMoves';
import { expectAgreement, expectNoRecordFell, expectNothingLost, expectSoundTotals } from './outcome';
import { worldMoves } from './worldMoves';

const MOVES = { ...lifterMoves, ...worldMoves };

export const schedules = fc.noBias(
  fc.array(
    fc.tuple(
      fc.constantFrom(0, 1, 2),
      fc.oneof(
        ...Object.entries(MOVES).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
      ),
      fc.nat(999),
    ),
    { maxLength: 300, size: 'max' },
  ),
);

interface Stage {
  backend: Backend;
  lifter: SignedUp;
  passFourHoursOnServer: () => Promise<void>;
}

/** Plays a schedule on three phones of one lifter, lets the trouble end, and checks the outcome. */
export async function play(
  schedule: [0 | 1 | 2, string, number][],
  { backend, lifter, passFourHoursOnServer }: Stage,
) {
  const [ledger, airwaves, unchecked] = [createLedger(), createAirwaves(), new Map()];
  const phones = [createPhone(backend), createPhone(backend), createPhone(backend)] as const;

  async function takeTurn(phone: Phone, move: string, dice = 0) {
    const bestsBefore = phone.isRunning ? phone.state.records.bests : {};
    try {
      if (!phone.isRunning) {
        await phone.launch(lifter, { isNew: phone === phones[0] });
        await phone.dispatch(fileEndedWorkouts());
      }
      if (phone.isRunning)
        await MOVES[move]?.[1]({ phone, dice, ledger, airwaves, unchecked, passFourHoursOnServer });
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
    }
    await quiet();
    if (phone.isRunning) expectNoRecordFell(bestsBefore, phone.state.records.bests);
  }

  try {
    for (const phone of phones) phone.network = airwaves.network;
    for (const [phone, move, dice] of schedule) await takeTurn(phones[phone], move, dice);

    for (const phone of phones) {
      phone.kill();
      phone.network = working;
      phone.storage.beforeRead = phone.storage.beforeWrite = () => {};
      await takeTurn(phone, 'finish');
      await takeTurn(phone, 'retryFailed');
      await phone.sync();
    }
    while (await airwaves.landLateRequest(0));

    const server = await accountOnServer(lifter.api);
    expectNothingLost(server, ledger);
    expectSoundTotals(server);
    for (const phone of phones) {
      await phone.sync();
      await phone.launch(lifter);
      await expectAgreement(server, phone);
    }
  } finally {
    for (const phone of phones) phone.kill();
  }
}
