import { raiseBests, type Bests } from '../records/record';
import { toKg, type Unit } from '../weights/units';
import { isGoldKey, repKeys, weightKeys } from './keys';
import { predictSet } from './predictSet';
import { loadOf, shownLoad, type PastSet, type Situation } from './situation';
import { dockTaps, usualTaps } from './tapCost';

export interface HistoryRow {
  workout: string;
  exercise: string;
  weight: number;
  unit: Unit;
  reps: number;
}

interface ExercisePast {
  /** Newest first. */
  sessions: { workout: string; sets: PastSet[] }[];
  bests: Bests;
}

function costOf(set: PastSet, situation: Situation, bests: Bests) {
  const { sessions, today, unit } = situation;
  const prefill = predictSet(situation);
  const usualPrefill = sessions[0] && (sessions[0].sets[today.length] ?? today.at(-1));
  if (!prefill || !usualPrefill) return null;
  const show = (past: PastSet) => ({ weight: shownLoad(loadOf(past), unit), reps: past.reps });
  const offer = {
    prefill: { weight: shownLoad(prefill, unit), reps: prefill.reps },
    weightKeys: weightKeys(situation, prefill).map((key) => shownLoad(key, unit)),
    repKeys: repKeys(sessions),
  };
  return {
    taps: dockTaps(offer, { ...show(set), isGold: isGoldKey(bests, set) }),
    usualTaps: usualTaps(show(usualPrefill), show(set)),
  };
}

/** Logs a history in order, by the dock and by the usual design. An exercise counts from its second workout. */
export function replayHistory(rows: readonly HistoryRow[]) {
  const totals = { sets: 0, taps: 0, usualTaps: 0 };
  const pasts = new Map<string, ExercisePast>();
  for (const { workout, exercise, weight, unit, reps } of rows) {
    const past = pasts.get(exercise) ?? { sessions: [], bests: {} };
    const [newest, ...older] = past.sessions;
    const [today, sessions] = newest?.workout === workout ? [newest.sets, older] : [[], past.sessions];
    const set = { weightKg: toKg(weight, unit), assistKg: null, typedIn: unit, reps };
    const cost = costOf(set, { sessions, today, unit }, past.bests);
    if (cost) {
      totals.sets += 1;
      totals.taps += cost.taps;
      totals.usualTaps += cost.usualTaps;
    }
    pasts.set(exercise, {
      sessions: [{ workout, sets: [...today, set] }, ...sessions],
      bests: raiseBests(past.bests, set),
    });
  }
  return totals;
}
