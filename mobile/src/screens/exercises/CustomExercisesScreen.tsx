import type { CustomExercise } from '@rackmates/core/exercises/exercise';
import { describeExercise } from '@rackmates/core/exercises/labels';
import { byName } from '@rackmates/core/exercises/pickerSections';
import { takesCustomSlot } from '@rackmates/core/premium/gates';
import { ExerciseMark } from '../../components/exercises/ExerciseMark';
import {
  Button,
  EmptyState,
  Header,
  Icon,
  ListGroup,
  ListRow,
  Screen,
  Scroll,
  SectionTitle,
} from '../../components/ui';
import { useCustomExercises } from '../../hooks/data/account';
import { FreeSlotsCard } from './FreeSlotsCard';
import { useCreateExercise } from './useCreateExercise';
import { useExerciseMenu } from './useExerciseMenu';

function Group({ exercises, ...heading }: { title: string; detail?: string; exercises: CustomExercise[] }) {
  const openMenu = useExerciseMenu();
  if (exercises.length === 0) return null;
  return (
    <>
      <SectionTitle {...heading} />
      <ListGroup>
        {exercises.map((exercise) => (
          <ListRow
            key={exercise.id}
            title={exercise.name}
            subtitle={describeExercise(exercise)}
            leading={<ExerciseMark exercise={exercise} />}
            trailing={<Icon name="ellipsis-horizontal" color="muted" />}
            onPress={() => openMenu(exercise)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function CustomExercisesScreen() {
  const own = [...useCustomExercises()].sort(byName);
  const create = useCreateExercise();
  return (
    <Screen
      header={<Header title="Custom exercises" />}
      footer={<Button icon="add" label="Create custom" onPress={create} />}
    >
      <Scroll>
        <FreeSlotsCard />
        {own.length === 0 && (
          <EmptyState
            icon="barbell"
            title="No custom exercises yet"
            message="Missing a lift, or a machine that only your gym has? Create it, and it keeps records like any other."
          />
        )}
        <Group title="In the picker" exercises={own.filter(takesCustomSlot)} />
        <Group
          title="Only in your history"
          detail="Deleted or imported"
          exercises={own.filter((one) => !takesCustomSlot(one))}
        />
      </Scroll>
    </Screen>
  );
}
