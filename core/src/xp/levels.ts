export const TIERS = ['beginner', 'bronze', 'silver', 'gold', 'platinum', 'diamond', 'mythic'] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_FIRST_LEVEL: Record<Tier, number> = {
  beginner: 1,
  bronze: 5,
  silver: 10,
  gold: 15,
  platinum: 20,
  diamond: 30,
  mythic: 40,
};

/** Everyone is at least level 1, so that level starts at no XP. */
export const xpForLevel = (level: number): number => (level <= 1 ? 0 : 100 * level ** 2);

export interface LevelProgress {
  level: number;
  tier: Tier;
  xpToNext: number;
  /** How far through this level, from 0 to 1. */
  fraction: number;
}

export function levelProgress(xp: number): LevelProgress {
  const level = Math.max(1, Math.floor(Math.sqrt(xp / 100)));
  const [floor, next] = [xpForLevel(level), xpForLevel(level + 1)];
  return {
    level,
    tier: TIERS.findLast((tier) => TIER_FIRST_LEVEL[tier] <= level) ?? 'beginner',
    xpToNext: next - xp,
    fraction: (xp - floor) / (next - floor),
  };
}
