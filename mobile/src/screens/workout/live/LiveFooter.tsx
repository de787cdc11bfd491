import { Button, EmptyState } from '../../../components/ui';
import { AddExerciseButton } from '../editor/AddExerciseButton';
import { useOutline } from '../editor/editorSelectors';
import { WorkoutNote } from '../editor/WorkoutNote';
import { useEnding } from './useEnding';

export function LiveFooter() {
  const isEmpty = useOutline().length === 0;
  const { discard } = useEnding();
  return (
    <>
      {isEmpty && (
        <EmptyState
          icon="barbell"
          title="What’s first?"
          message="Pick one exercise or several. Each comes with your sets from last time."
        />
      )}
      <AddExerciseButton isFirst={isEmpty} />
      {!isEmpty && <WorkoutNote />}
      <Button small look="dangerLink" label="Discard workout" onPress={discard} />
    </>
  );
}
