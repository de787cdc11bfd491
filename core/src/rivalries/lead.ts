import type { RivalryCard, Standing } from './contract';

export type LeadChange = 'tookLead' | 'drewLevel' | 'level' | 'ahead' | 'behind';

/** What a workout did to its author's race with their best rival. */
export function leadChange({
  marginBefore,
  marginAfter,
}: Pick<RivalryCard, 'marginBefore' | 'marginAfter'>): LeadChange {
  if (marginAfter < 0) return 'behind';
  if (marginAfter === 0) return marginBefore < 0 ? 'drewLevel' : 'level';
  return marginBefore <= 0 ? 'tookLead' : 'ahead';
}

/** The highest score wins, and a tie makes several winners. */
export const leadersOf = (standings: readonly Standing[]): Standing[] =>
  standings.filter(({ rank }) => rank === 1);
