import { randomUUID } from 'node:crypto';
import { workoutEdit, workoutImport } from '@rackmates/core/sync/change';
import { DAY, HOUR, MINUTE } from '@rackmates/core/time/spans';
import { startRivalry } from '@rackmates/dev/sampleCrew/rivalries/acts';
import { pushChanges } from '@rackmates/dev/sampleCrew/upload';
import { signUp } from '@rackmates/dev/server/signUp';
import { fetchBoard } from '@rackmates/mobile/src/api/board';
import { fetchRivalries } from '@rackmates/mobile/src/api/rivalries';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { aWorkout } from '../../../core/test/builders';
import { startTestServer, type TestServer } from '../../support/testServer';
import { createLedger, rankAmong } from './ledger';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const WEEK = 7 * DAY;
const A_MONDAY = Date.UTC(2024, 0, 1);
// From here, the next four weeks hold a clock change in each of these zones but Kolkata.
const START = Date.parse('2027-03-10T10:07Z');
const ZONES = [
  'America/Los_Angeles',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'America/Santiago',
];

const anyStep = fc.record({
  kind: fc.constantFrom(
    'finished',
    'finished',
    'finished',
    'live',
    'import',
    'finish',
    'discard',
    'edit',
    'uncheck',
    'delete',
    'retarget',
  ),
  who: fc.nat(2),
  which: fc.nat(50),
  hoursLater: fc.integer({ min: 1, max: 44 }),
  /** Negative for a late upload, and positive for a phone whose clock runs ahead. */
  startsInHours: fc.integer({ min: -120, max: 30 }),
  sets: fc.array(
    fc.record({ exercise: fc.nat(2), reps: fc.integer({ min: 1, max: 3 }), plates: fc.nat(3) }),
    { minLength: 1, maxLength: 3 },
  ),
});

/** Plays one step on a lifter's phone, and gives the change to send. */
function play(phone, { kind, which, startsInHours, sets }, now) {
  const { held, custom, muscleOf } = phone;
  const keep = (workout, before?) => {
    held.set(workout.id, workout);
    return workout.imported ? workoutImport(workout, []) : workoutEdit(workout, [], before);
  };
  if (kind === 'retarget') {
    const primaryMuscle = (muscleOf[custom.id] = muscleOf[custom.id] === 'chest' ? 'back' : 'chest');
    return {
      kind: 'exercise',
      id: custom.id,
      value: { ...custom, primaryMuscle },
      edited: ['primaryMuscle'],
    };
  }
  const needsLive = kind === 'finish' || kind === 'discard';
  const candidates = [...held.values()].filter(
    ({ imported, state }) => !imported && (needsLive ? state === 'live' : state !== 'discarded'),
  );
  const old = candidates[which % candidates.length];
  const changeFirstSet = (patch) =>
    keep({ ...old, sets: [{ ...old.sets[0], ...patch }, ...old.sets.slice(1)] }, old);
  if (old && needsLive) return keep({ ...old, state: `${kind}ed`, endedAt: old.startedAt + 3 * HOUR }, old);
  if (old && kind === 'edit') return changeFirstSet({ reps: which + 4 });
  if (old && kind === 'uncheck') return changeFirstSet({ completedAt: null });
  if (old && kind === 'delete') {
    held.delete(old.id);
    return { kind: 'deletion', id: old.id, entries: [] };
  }
  const startedAt = now + startsInHours * HOUR - 20 * MINUTE;
  return keep(
    aWorkout({
      startedAt,
      state: kind === 'live' || needsLive ? 'live' : 'finished',
      imported: kind === 'import',
      sets: sets.map(({ exercise, reps, plates }, index) => ({
        exerciseId: ['bench-press', 'squat', custom.id][exercise],
        reps,
        weightKg: plates * 2.5,
        completedAt: startedAt + index * 25 * MINUTE,
      })),
    }),
  );
}

function newPhone() {
  const custom = {
    id: randomUUID(),
    name: 'Own lift',
    secondaryMuscles: [],
    equipment: 'other',
    loadType: 'weighted',
    historyOnly: false,
    createdAt: START,
    deletedAt: null,
  };
  return { held: new Map(), custom, muscleOf: { 'bench-press': 'chest', squat: 'quads' } };
}

function expectedBoard(ledger, ids, timeZone, now) {
  const wallClock = (instant) => Date.parse(`${new Date(instant).toLocaleString('sv', { timeZone })}Z`);
  const weekOf = (wall) => Math.floor((wall - A_MONDAY) / WEEK);
  const xpUpTo = (point) =>
    ids.map((id) =>
      ledger.xp(id, (start) => weekOf(wallClock(start)) === weekOf(point) && wallClock(start) <= point),
    );
  const [xp, xpBefore] = [xpUpTo(wallClock(now)), xpUpTo(wallClock(now) - WEEK)];
  const areNew = wallClock(START) > wallClock(now) - WEEK;
  return ids.map((_, index) => {
    const rank = rankAmong(xp, index);
    return { xp: xp[index], rank, moved: areNew ? null : rankAmong(xpBefore, index) - rank };
  });
}

test.each(ZONES)(
  'in %s, the board and all three metrics equal a plain recount until the result is declared',
  (timeZone) =>
    fc.assert(
      fc.asyncProperty(fc.noBias(fc.array(anyStep, { minLength: 36, maxLength: 36 })), async (steps) => {
        server.clock.set(START);
        const lifters = await Promise.all(
          ['A', 'B', 'C'].map((displayName) => signUp(server, { displayName, timeZone })),
        );
        const [viewer, ...rivals] = lifters;
        for (const metric of ['sessions', 'volume', 'muscle'])
          await startRivalry(server, viewer, rivals, { metric, muscle: 'chest', weeks: 4 });
        const ids = lifters.map(({ me }) => me.id);
        const inOrder = (rows) => ids.map((id) => rows.find(({ lifter }) => lifter.id === id));
        const [phones, ledger, scoresOf] = [lifters.map(newPhone), createLedger(), {}];
        let now = START;

        for (const step of steps) {
          // The server's clock runs on between calls, so the odd minutes keep any two instants apart.
          server.clock.set((now += step.hoursLater * HOUR + 1.4 * MINUTE));
          await fetchRivalries(viewer.api);
          const change = play(phones[step.who], step, now);
          await pushChanges(lifters[step.who], [change]);
          const workout = phones[step.who].held.get(change.id);
          if (workout) ledger.note(ids[step.who], workout, now);
          else ledger.forget(change.id);

          for (const rivalry of await fetchRivalries(viewer.api)) {
            const isOver = now >= rivalry.endAt;
            if (!isOver)
              scoresOf[rivalry.id] = ids.map((id, index) =>
                ledger.score(id, rivalry, phones[index].muscleOf),
              );
            const scores = scoresOf[rivalry.id];
            expect(rivalry.state).toBe(isOver ? 'ended' : 'active');
            expect(inOrder(rivalry.standings)).toMatchObject(
              scores.map((score, index) => ({ score, rank: rankAmong(scores, index) })),
            );
          }
          expect(inOrder((await fetchBoard(viewer.api)).rows)).toMatchObject(
            expectedBoard(ledger, ids, timeZone, now),
          );
        }
      }),
      { numRuns: 1, seed: ZONES.indexOf(timeZone), endOnFailure: true },
    ),
);
