import type { SetEntry } from '@rackmates/core/workouts/workout';
import type { Phone } from '../../support/phone';
import type { Airwaves } from './airwaves';
import type { Ledger } from './ledger';

/** One step of a schedule, and what it can act on. */
export interface Turn {
  phone: Phone;
  /** A number from 0 to 999 that settles the step's details. */
  dice: number;
  ledger: Ledger;
  airwaves: Airwaves;
  /** The set last unchecked in each live workout. */
  unchecked: Map<string, SetEntry>;
  passFourHoursOnServer: () => Promise<void>;
}

export type Move = (turn: Turn) => unknown;

export const pick = <Item>(items: Item[], dice: number): Item | undefined => items[dice % items.length];
