import { fromWorkout } from '@rackmates/core/live/conversion';
import { digestWorkout } from '@rackmates/core/workouts/digest';
import type { Workout } from '@rackmates/core/workouts/workout';
import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  Header,
  IconButton,
  Pill,
  RecordPill,
  Row,
  Screen,
  Scroll,
  Text,
} from '../../../components/ui';
import { formatNearDay, formatTime } from '../../../format/dates';
import { formatCount } from '../../../format/numbers';
import { useExerciseLookup } from '../../../hooks/data/account';
import { useToday } from '../../../hooks/useNow';
import { useStartWorkout } from '../../../hooks/workout/useStartWorkout';
import { space, themedStyles } from '../../../theme';
import { WorkoutFigures } from '../WorkoutFigures';
import { LoggedExercise } from './LoggedExercise';
import { useDeleteWorkout } from './useDeleteWorkout';

export function WorkoutView({ workout, onEdit }: { workout: Workout; onEdit: () => void }) {
  const navigation = useNavigation();
  const start = useStartWorkout();
  const remove = useDeleteWorkout(workout);
  const digest = digestWorkout(workout);
  const { blocks } = fromWorkout(workout, useExerciseLookup());
  const when = `${formatNearDay(workout.day, useToday())} · ${formatTime(workout.startedAt)}`;
  const actions = (
    <>
      <IconButton label="Edit workout" icon="pencil" ground="veil" onPress={onEdit} />
      <IconButton label="Delete workout" icon="trash-outline" ground="veil" onPress={() => remove()} />
    </>
  );
  const header = (
    <Header tone="logged" title={workout.name} subtitle={when} actions={actions}>
      <WorkoutFigures digest={digest} />
    </Header>
  );
  return (
    <Screen
      header={header}
      footer={<Button icon="repeat" label="Repeat workout" onPress={() => start({ repeatOf: workout.id })} />}
    >
      <Scroll contentContainerStyle={styles.content}>
        <Row gap="sm" wrap>
          {digest.prs > 0 && <RecordPill text={formatCount(digest.prs, 'PR')} />}
          {workout.imported ? (
            <Pill icon="download" text="Imported" />
          ) : (
            <Pill icon="flash" text={`+${digest.xp} XP`} />
          )}
          <Pill text={formatCount(digest.reps, 'rep')} />
        </Row>
        {workout.note !== '' && (
          <Card>
            <Text color="soft">{workout.note}</Text>
          </Card>
        )}
        {blocks.map((block) => (
          <LoggedExercise key={block.id} block={block} />
        ))}
        {!workout.imported && (
          <Button
            small
            look="link"
            icon="camera"
            label="Post selfie"
            onPress={() => navigation.navigate('PostSelfie', { workoutId: workout.id })}
          />
        )}
      </Scroll>
    </Screen>
  );
}

const styles = themedStyles(() => ({
  content: { paddingTop: space.md },
}));
