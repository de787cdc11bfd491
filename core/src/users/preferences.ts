import type { Unit } from '../weights/units';

export const REST_STEP_SECONDS = 15;
export const MAX_REST_SECONDS = 15 * 60;

/** A bar and the plate sizes at hand, in one unit. */
export interface BarSetup {
  bar: number;
  plates: number[];
}

/** Settings that follow a lifter between devices. Flat, so that each one syncs by itself. */
export interface Preferences {
  unit: Unit;
  restSeconds: number;
  restSound: boolean;
  kgBar: BarSetup;
  lbBar: BarSetup;
  notifyRest: boolean;
  notifyCheers: boolean;
  notifyCrew: boolean;
  notifyRivalries: boolean;
  calendarSync: boolean;
  activeSplitId: string | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  unit: 'kg',
  restSeconds: 90,
  restSound: true,
  kgBar: { bar: 20, plates: [25, 20, 15, 10, 5, 2.5, 1.25] },
  lbBar: { bar: 45, plates: [45, 35, 25, 10, 5, 2.5] },
  notifyRest: true,
  notifyCheers: true,
  notifyCrew: true,
  notifyRivalries: true,
  calendarSync: true,
  activeSplitId: null,
};
