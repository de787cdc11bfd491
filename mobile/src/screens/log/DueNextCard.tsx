import type { WorkoutDigest } from '@rackmates/core/workouts/digest';
import { Button, Card, Column, Row, Text } from '../../components/ui';
import { ExerciseNames } from './ExerciseNames';

export function DueNextCard({ workout, onStart }: { workout: WorkoutDigest; onStart: () => unknown }) {
  return (
    <Card>
      <Row gap="sm">
        <Column grow gap="xs">
          <Text variant="overline" color="link">
            Up next
          </Text>
          <Text variant="cardTitle" numberOfLines={1}>
            {workout.name}
          </Text>
          <ExerciseNames workout={workout} color="muted" />
        </Column>
        <Button
          small
          look="light"
          icon="play"
          title="Start"
          label={`Start next: ${workout.name}`}
          onPress={onStart}
        />
      </Row>
    </Card>
  );
}
