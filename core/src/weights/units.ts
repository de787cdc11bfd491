export const UNITS = ['kg', 'lb'] as const;
export type Unit = (typeof UNITS)[number];

const KG_PER: Record<Unit, number> = { kg: 1, lb: 0.45359237 };
const SHOWN_STEP: Record<Unit, number> = { kg: 0.5, lb: 1 };

/** Storage holds kilograms to six decimals. */
export const roundKg = (kg: number): number => Math.round(kg * 1e6) / 1e6;

export const toKg = (value: number, unit: Unit): number => roundKg(value * KG_PER[unit]);

export const fromKg = (kg: number, unit: Unit): number => kg / KG_PER[unit];

/** A read-only weight or volume: to 0.5 kg or 1 lb. */
export function shownWeight(kg: number, unit: Unit): number {
  // Stored kilograms are a hair off the pounds that were typed, which must not decide a half's rounding.
  const steps = Math.round((fromKg(kg, unit) / SHOWN_STEP[unit]) * 1e4) / 1e4;
  return Math.round(steps) * SHOWN_STEP[unit];
}

/** A weight where weights are entered: as typed if it was typed in this unit, otherwise rounded. */
export const entryWeight = (kg: number, typedIn: Unit, unit: Unit): number =>
  typedIn === unit ? Math.round(fromKg(kg, unit) * 100) / 100 : shownWeight(kg, unit);

/** Reads a typed number, with `,` or `.` as its decimal mark. Anything else gives null. */
export function parseDecimal(text: string): number | null {
  const typed = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(typed) ? Number(typed) : null;
}
