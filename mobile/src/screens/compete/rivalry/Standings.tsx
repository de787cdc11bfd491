import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { View } from 'react-native';
import { useRivalryWords } from '../../../components/compete/useRivalryWords';
import { ROW_HEIGHT, StandingBar } from './StandingBar';

/** The leaders, up to `most` rows. The lifter's own row takes the last one if it would be cut off. */
export function Standings({ rivalry, most = Infinity }: { rivalry: Rivalry; most?: number }) {
  const { own, name, score } = useRivalryWords(rivalry);
  const leaders = rivalry.standings.slice(0, most);
  const shown = own && !leaders.includes(own) ? [...leaders.slice(0, -1), own] : leaders;
  const best = shown[0]?.score ?? 0;
  return (
    <View role="list" aria-label="Standings" style={{ height: shown.length * ROW_HEIGHT }}>
      {shown.map((standing, slot) => (
        <StandingBar
          key={standing.lifter?.id ?? slot}
          standing={standing}
          slot={slot}
          name={name(standing.lifter)}
          score={score(standing.score)}
          fraction={best > 0 ? standing.score / best : 0}
          isOwn={standing === own}
        />
      ))}
    </View>
  );
}
