import { MINUTE } from '../time/spans';

export const CHEER_EMOJI = ['🔥', '💪', '👏', '🚀', '🏆', '😤'] as const;
export type CheerEmoji = (typeof CHEER_EMOJI)[number];

export const CHEER_COOLDOWN = MINUTE;

/** How long a sender must wait, given when they last cheered this workout. */
export function cheerWait(lastCheerAt: number | null, now: number): number {
  if (lastCheerAt === null) return 0;
  return Math.min(CHEER_COOLDOWN, Math.max(0, lastCheerAt + CHEER_COOLDOWN - now));
}
