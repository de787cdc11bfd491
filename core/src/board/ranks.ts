/** Best first. Ties share a place and keep their order: 1, 1, 3. */
export function rankBy<Entry>(entries: readonly Entry[], scoreOf: (entry: Entry) => number) {
  const sorted = [...entries].sort((a, b) => scoreOf(b) - scoreOf(a));
  const rankOfScore = new Map<number, number>();
  return sorted.map((entry, index) => {
    const rank = rankOfScore.get(scoreOf(entry)) ?? index + 1;
    rankOfScore.set(scoreOf(entry), rank);
    return { ...entry, rank };
  });
}

export interface Chase<Entry> {
  kind: 'behind' | 'level' | 'ahead';
  rival: Entry;
  gap: number;
}

/** Whom someone has to watch: the next one up, or at the top, whoever is closest. Null for someone alone. */
export function chaseOf<Entry extends { rank: number }>(
  ranked: readonly Entry[],
  own: Entry,
  scoreOf: (entry: Entry) => number,
): Chase<Entry> | null {
  const rival = ranked.findLast(({ rank }) => rank < own.rank) ?? ranked.find((entry) => entry !== own);
  if (!rival) return null;
  const gap = Math.abs(scoreOf(own) - scoreOf(rival));
  if (rival.rank === own.rank) return { kind: 'level', rival, gap };
  return { kind: rival.rank < own.rank ? 'behind' : 'ahead', rival, gap };
}
