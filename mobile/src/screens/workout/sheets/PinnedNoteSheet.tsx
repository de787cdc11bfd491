import { zodResolver } from '@hookform/resolvers/zod';
import type { Exercise } from '@rackmates/core/exercises/exercise';
import { noteSchema } from '@rackmates/core/workouts/text';
import { MAX_NOTE } from '@rackmates/core/workouts/workout';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormField, Sheet } from '../../../components/ui';
import { useExerciseSettings } from '../../../hooks/data/account';
import { changeExerciseSettings } from '../../../store/account/thunks';
import { useAppDispatch } from '../../../store/hooks';

/** Closing it saves too, so that a stray tap outside loses nothing. */
export function PinnedNoteSheet({ exercise, onClose }: { exercise: Exercise; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const { note } = useExerciseSettings(exercise.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ note: noteSchema })),
    defaultValues: { note },
  });
  const save = handleSubmit((pinned) => {
    dispatch(changeExerciseSettings(exercise.id, pinned));
    onClose();
  });
  return (
    <Sheet
      title="Pinned note"
      subtitle={`Shown whenever you do ${exercise.name}`}
      onClose={() => void save()}
    >
      <FormField
        control={control}
        name="note"
        label="Note"
        placeholder="Seat on 3, pinkies on rings"
        maxLength={MAX_NOTE}
        multiline
        autoFocus
      />
      <Button label="Done" onPress={save} />
    </Sheet>
  );
}
