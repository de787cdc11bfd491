import { CHEER_EMOJI } from '@rackmates/core/crew/cheers';
import type { Lifter } from '@rackmates/core/users/contract';
import { Card, Column, Row, Text } from '../../../components/ui';
import { CheerButton } from '../training/CheerButton';
import { describeTraining } from '../training/describeTraining';
import { useKnownTraining } from '../useKnownTraining';

/** Nothing shows unless the friend is training. */
export function LiveNow({ friend }: { friend: Lifter }) {
  const known = useKnownTraining();
  const training = known.training?.find(({ userId }) => userId === friend.id);
  if (!training) return null;
  const { exercise, time } = describeTraining(training, known.now);
  return (
    <Card>
      <Row gap="md">
        <Column grow>
          <Text variant="overline" color="gain">
            Training now
          </Text>
          <Text variant="strong">
            {exercise} · {time}
          </Text>
        </Column>
        <CheerButton friend={friend} training={training} emoji={CHEER_EMOJI[0]} />
      </Row>
    </Card>
  );
}
