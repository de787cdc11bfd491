import type { SplitDay } from '@rackmates/core/splits/split';
import { memo } from 'react';
import { Button, Card, Column, Row, Text } from '../../components/ui';
import { useExerciseLookup } from '../../hooks/data/account';
import { useStartWorkout } from '../../hooks/workout/useStartWorkout';
import { themedStyles } from '../../theme';
import { DayHeading } from './DayHeading';

interface SplitDaysProps {
  days: SplitDay[];
  canStart: boolean;
}

export const SplitDays = memo(function SplitDays({ days, canStart }: SplitDaysProps) {
  const exerciseOf = useExerciseLookup();
  const start = useStartWorkout();
  return days.map((day) => (
    <Card key={day.id} gap="md">
      <DayHeading day={day}>
        {canStart && (
          <Button
            small
            look="secondary"
            icon="play"
            title="Start"
            label={`Start ${day.name}`}
            onPress={() => start({ splitDay: day })}
          />
        )}
      </DayHeading>
      <Column gap="xs">
        {day.exerciseIds.map((id, place) => (
          <Row key={place} gap="md">
            <Text variant="label" color="premiumBright" tabular centered style={styles.place}>
              {place + 1}
            </Text>
            <Text color="soft" grow>
              {exerciseOf(id).name}
            </Text>
          </Row>
        ))}
      </Column>
    </Card>
  ));
});

const styles = themedStyles(() => ({
  place: { width: 46 },
}));
