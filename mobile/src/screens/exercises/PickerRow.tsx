import { describeExercise } from '@rackmates/core/exercises/labels';
import { View } from 'react-native';
import { CheckDisc } from '../../components/exercises/CheckDisc';
import { ExerciseMark } from '../../components/exercises/ExerciseMark';
import { ListRow, Pill } from '../../components/ui';
import { formatCount } from '../../format/numbers';
import { useDisplay } from '../../hooks/useDisplay';
import { radius, space, themedStyles } from '../../theme';
import type { PickerEntry } from './usePickerItems';

const ROOMY_WIDTH = 380;

interface PickerRowProps {
  entry: PickerEntry;
  /** Left out where one tap chooses. */
  checked?: boolean;
  onPress: () => unknown;
}

export function PickerRow({ entry: { exercise, workouts, retired }, checked, onPress }: PickerRowProps) {
  const isCheckbox = checked !== undefined;
  const showsUse = useDisplay().width >= ROOMY_WIDTH && workouts > 0;
  return (
    <View style={[styles.row, checked && styles.checkedRow]}>
      <ListRow
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={checked}
        title={exercise.name}
        subtitle={describeExercise(exercise) + (showsUse ? ` · ${formatCount(workouts, 'workout')}` : '')}
        leading={<ExerciseMark exercise={exercise} />}
        trailing={retired ? <Pill text="Restore" /> : isCheckbox && <CheckDisc checked={checked} />}
        onPress={onPress}
      />
    </View>
  );
}

const styles = themedStyles((palette) => ({
  row: { marginBottom: space.xs, borderRadius: radius.button, backgroundColor: palette.card },
  checkedRow: { backgroundColor: palette.actionTint },
}));
