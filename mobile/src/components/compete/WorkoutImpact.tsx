import type { Rivalry } from '@rackmates/core/rivalries/contract';
import { rivalryTitle } from '@rackmates/core/rivalries/rivalry';
import { formatOrdinal } from '../../format/numbers';
import { useBoardImpact } from '../../hooks/query/board';
import { useRivalries } from '../../hooks/query/rivalries';
import { Appear, Icon, ListGroup, ListRow } from '../ui';
import { formatPeople } from './raceWords';
import { useRivalryWords } from './useRivalryWords';

function RivalryPlace({ rivalry }: { rivalry: Rivalry }) {
  const words = useRivalryWords(rivalry);
  return (
    <ListRow
      leading={<Icon name="flame" color="streak" />}
      title={`${rivalryTitle(rivalry)}: ${words.place}`}
      subtitle={words.headline()}
    />
  );
}

/** What a workout changed on the board and in each rivalry. It appears once the server has counted the workout. */
export function WorkoutImpact({ workoutId }: { workoutId: string }) {
  const { data: impact } = useBoardImpact(workoutId);
  const { data: rivalries = [] } = useRivalries();
  const running = rivalries.filter(({ state, myStatus }) => state === 'active' && myStatus === 'joined');
  if (!impact || (impact.people === 1 && running.length === 0)) return null;

  const place = `${formatOrdinal(impact.rank)} of ${impact.people}`;
  const passed = formatPeople(impact.passed.map(({ displayName }) => displayName));
  return (
    <Appear>
      <ListGroup>
        {passed !== '' && (
          <ListRow
            leading={<Icon name="arrow-up" color="gain" />}
            title={`You passed ${passed} on the weekly board`}
            subtitle={`Now ${place}`}
          />
        )}
        {passed === '' && impact.people > 1 && (
          <ListRow
            leading={<Icon name="podium" color="link" />}
            title={`You’re ${place} on the weekly board`}
          />
        )}
        {running.map((rivalry) => (
          <RivalryPlace key={rivalry.id} rivalry={rivalry} />
        ))}
      </ListGroup>
    </Appear>
  );
}
