const XP_PER = { workout: 50, set: 1, pr: 25 };

export interface XpBreakdown {
  workout: number;
  sets: number;
  prs: number;
  total: number;
}

/** What a finished workout pays for its completed sets and the PRs among them. */
export function workoutXp(done: { sets: number; prs: number }): XpBreakdown {
  const workout = done.sets > 0 ? XP_PER.workout : 0;
  const sets = done.sets * XP_PER.set;
  const prs = done.prs * XP_PER.pr;
  return { workout, sets, prs, total: workout + sets + prs };
}
