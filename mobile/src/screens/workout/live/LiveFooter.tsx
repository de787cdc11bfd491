import { memo } from 'react';
import { Button, EmptyState } from '../../../components/ui';
import { AddExerciseButton } from '../editor/AddExerciseButton';
import { WorkoutNote } from '../editor/WorkoutNote';
import { useEnding } from './useEnding';

export const LiveFooter = memo(function LiveFooter({ isEmpty, note }: { isEmpty: boolean; note: string }) {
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
      {!isEmpty && <WorkoutNote note={note} />}
      <Button small look="dangerLink" label="Discard workout" onPress={discard} />
    </>
  );
});
