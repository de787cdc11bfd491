import { nameOf } from '@rackmates/core/live/draft';
import type { Workout } from '@rackmates/core/workouts/workout';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Header, Text } from '../../../components/ui';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { themedStyles } from '../../../theme';
import { AddExerciseButton } from '../editor/AddExerciseButton';
import { EditorProvider } from '../editor/editorContext';
import { ExerciseList } from '../editor/ExerciseList';
import { WorkoutNote } from '../editor/WorkoutNote';
import { Keypad } from '../keypad/Keypad';
import { useDeleteWorkout } from './useDeleteWorkout';
import { usePastEditor } from './usePastEditor';
import { useSaveEdit } from './useSaveEdit';

export function WorkoutEdit({ workout, onDone }: { workout: Workout; onDone: () => void }) {
  const { base, draft, store, controls, isChanged } = usePastEditor(workout);
  const allowLeaving = useLeaveGuard(isChanged);
  const remove = useDeleteWorkout(workout);
  const save = useSaveEdit(base, controls, { onSaved: onDone, onEmptied: () => remove(allowLeaving) });
  const homeBar = { marginBottom: useSafeAreaInsets().bottom };
  return (
    <EditorProvider store={store} controls={controls}>
      <View style={styles.screen}>
        <Header
          tone="logged"
          wayOut="close"
          title={nameOf(draft)}
          subtitle="Editing"
          onLeave={isChanged ? undefined : onDone}
          actions={<Button small look="light" label="Save" onPress={save} />}
        />
        <ExerciseList isLive={false}>
          <AddExerciseButton isFirst={false} />
          <WorkoutNote />
          <Text variant="secondary" color="muted" centered style={homeBar}>
            An edit can raise a record, but never lowers one.
          </Text>
        </ExerciseList>
        <Keypad hasRepKeys={false} />
      </View>
    </EditorProvider>
  );
}

const styles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
}));
