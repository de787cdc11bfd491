import type { Unit } from '@rackmates/core/weights/units';

export interface SamplePerson {
  displayName: string;
  handle: string;
  email: string;
  unit: Unit;
  /** Scales every working weight. */
  strength: number;
  workoutsPerWeek: number;
  premium: boolean;
}

const person = (handle: string, traits: Omit<SamplePerson, 'handle' | 'email'>): SamplePerson => ({
  handle,
  email: `${traits.displayName.toLowerCase()}@example.com`,
  ...traits,
});

export const SAMPLE_PEOPLE = {
  noor: person('noor_lifts', {
    displayName: 'Noor',
    unit: 'kg',
    strength: 1,
    workoutsPerWeek: 3.5,
    premium: true,
  }),
  ines: person('ines', { displayName: 'Ines', unit: 'kg', strength: 0.8, workoutsPerWeek: 5, premium: true }),
  theo: person('theo', {
    displayName: 'Theo',
    unit: 'lb',
    strength: 1.25,
    workoutsPerWeek: 3.5,
    premium: true,
  }),
  omar: person('omar', {
    displayName: 'Omar',
    unit: 'kg',
    strength: 1.1,
    workoutsPerWeek: 2.5,
    premium: false,
  }),
  mika: person('mika', {
    displayName: 'Mika',
    unit: 'lb',
    strength: 0.9,
    workoutsPerWeek: 4.5,
    premium: false,
  }),
  lou: person('lou', { displayName: 'Lou', unit: 'kg', strength: 0.6, workoutsPerWeek: 1, premium: false }),
};

export type SampleName = keyof typeof SAMPLE_PEOPLE;
