import { formatCount } from '../../format/numbers';
import { formatNames } from '../../format/words';
import { useReceivedCheers } from '../../hooks/query/cheers';
import { Card, Column, Row, Text } from '../ui';
import { AvatarStack } from './AvatarStack';
import { cheerers } from './cheerers';

const MOST_NAMES = 8;
const MOST_EMOJI = 3;

/** Who cheered a workout. Nothing shows when nobody did. */
export function WorkoutCheers({ workoutId }: { workoutId: string }) {
  const { cheers } = useReceivedCheers(workoutId, { live: false });
  if (cheers.length === 0) return null;
  const people = cheerers(cheers);
  const names = people.map(({ displayName }) => displayName);
  const emoji = [...new Set(cheers.map((cheer) => cheer.emoji))].slice(0, MOST_EMOJI);
  return (
    <Card>
      <Row gap="md">
        <AvatarStack people={people} />
        <Column grow>
          <Text variant="strong">{formatCount(cheers.length, 'cheer')}</Text>
          <Text variant="secondary" color="muted">
            {formatNames(names, MOST_NAMES)} cheered you on
          </Text>
        </Column>
        <Text variant="heading">{emoji.join('')}</Text>
      </Row>
    </Card>
  );
}
