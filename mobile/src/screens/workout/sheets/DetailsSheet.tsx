import { zodResolver } from '@hookform/resolvers/zod';
import { nameOf, type Draft } from '@rackmates/core/live/draft';
import { noteSchema, workoutNameSchema } from '@rackmates/core/workouts/text';
import { MAX_NOTE, MAX_WORKOUT_NAME } from '@rackmates/core/workouts/workout';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormField, Sheet } from '../../../components/ui';
import { edits } from '../../../store/live/editorSlice';
import { useEditor } from '../editor/editorContext';

/** Closing it saves too, so that a stray tap outside loses nothing. */
export function DetailsSheet({ draft, onClose }: { draft: Draft; onClose: () => void }) {
  const { send } = useEditor();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: workoutNameSchema, note: noteSchema })),
    defaultValues: { name: draft.name ?? '', note: draft.note },
  });
  const save = handleSubmit(({ name, note }) => {
    onClose();
    return send(edits.described({ name: name === '' ? null : name, note }));
  });
  return (
    <Sheet title="Name and note" onClose={() => void save()}>
      <FormField
        control={control}
        name="name"
        label="Workout name"
        placeholder={nameOf({ ...draft, name: null })}
        hint="Leave it empty and it’s named after the muscles you train."
        maxLength={MAX_WORKOUT_NAME}
      />
      <FormField
        control={control}
        name="note"
        label="Workout note"
        placeholder="How did it go?"
        maxLength={MAX_NOTE}
        multiline
      />
      <Button label="Done" onPress={save} />
    </Sheet>
  );
}
