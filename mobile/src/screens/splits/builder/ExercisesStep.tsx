import type { SplitDay } from '@rackmates/core/splits/split';
import { Fragment } from 'react';
import { Button, Card, Column, Divider, FieldError, IconButton, Row, Text } from '../../../components/ui';
import { useExerciseLookup } from '../../../hooks/data/account';
import { usePickExercises } from '../../../hooks/exercises/usePickExercises';
import { space, themedStyles } from '../../../theme';
import { DayHeading } from '../DayHeading';
import type { SplitDraft } from './useSplitForm';

interface DayExercisesProps {
  day: SplitDay;
  error?: string;
  onChange: (exerciseIds: string[]) => void;
}

function DayExercises({ day, error, onChange }: DayExercisesProps) {
  const exerciseOf = useExerciseLookup();
  const pick = usePickExercises();
  const { exerciseIds } = day;
  return (
    <Card flush>
      <Column gap="sm" style={styles.heading}>
        <DayHeading day={day} />
        <FieldError message={error} />
      </Column>
      {exerciseIds.map((id, place) => {
        const name = exerciseOf(id).name;
        const others = exerciseIds.filter((other) => other !== id);
        const moveTo = (to: number) => onChange([...others.slice(0, to), id, ...others.slice(to)]);
        return (
          <Fragment key={id}>
            <Divider />
            <Row style={styles.exercise}>
              <Text grow>{name}</Text>
              <IconButton
                {...QUIET}
                label={`Move ${name} up`}
                icon="chevron-up"
                disabled={place === 0}
                onPress={() => moveTo(place - 1)}
              />
              <IconButton
                {...QUIET}
                label={`Move ${name} down`}
                icon="chevron-down"
                disabled={place === others.length}
                onPress={() => moveTo(place + 1)}
              />
              <IconButton {...QUIET} label={`Remove ${name}`} icon="close" onPress={() => onChange(others)} />
            </Row>
          </Fragment>
        );
      })}
      <Divider />
      <Button
        look="link"
        icon="add"
        title="Add exercises"
        label={`Add exercises to ${day.name}`}
        onPress={async () => onChange([...new Set([...exerciseIds, ...(await pick())])])}
      />
    </Card>
  );
}

export function ExercisesStep({ draft }: { draft: SplitDraft }) {
  return draft.days.map((day, index) => (
    <DayExercises
      key={day.id}
      day={day}
      error={draft.errors.days?.[index]?.exerciseIds?.message}
      onChange={(exerciseIds) => draft.setExercises(day, exerciseIds)}
    />
  ));
}

const QUIET = { ground: 'clear', color: 'muted' } as const;

const styles = themedStyles(() => ({
  heading: { padding: space.lg, paddingBottom: space.md },
  exercise: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: 2 },
}));
