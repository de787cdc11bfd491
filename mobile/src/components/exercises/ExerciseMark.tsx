import { MUSCLES, type Exercise } from '@rackmates/core/exercises/exercise';
import { View } from 'react-native';
import { avatarColors, radius, themedStyles } from '../../theme';
import { Text } from '../ui';

const initials = (name: string) =>
  name
    .split(/[\s()-]+/, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

/** An exercise's initials on its muscle's colour, which makes a long list quicker to scan. */
export function ExerciseMark({ exercise }: { exercise: Pick<Exercise, 'name' | 'primaryMuscle'> }) {
  const backgroundColor = avatarColors[MUSCLES.indexOf(exercise.primaryMuscle) % avatarColors.length];
  return (
    <View aria-hidden style={[styles.mark, { backgroundColor }]}>
      <Text variant="label" allowFontScaling={false}>
        {initials(exercise.name)}
      </Text>
    </View>
  );
}

const styles = themedStyles(() => ({
  mark: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
}));
