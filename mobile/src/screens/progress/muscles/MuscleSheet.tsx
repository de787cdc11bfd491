import type { Muscle } from '@rackmates/core/exercises/exercise';
import { MUSCLE_LABELS } from '@rackmates/core/exercises/labels';
import { FREE_HISTORY_DAYS, isDayLocked } from '@rackmates/core/premium/gates';
import { lastTrained, type MuscleTally } from '@rackmates/core/progress/breakdown';
import type { ExerciseTally } from '@rackmates/core/workouts/digest';
import { useNavigation } from '@react-navigation/native';
import { ReadOnlyTiles } from '../../../components/progress/ReadOnlyTiles';
import { Unread } from '../../../components/progress/Unread';
import { Column, Divider, ListRow, Sheet } from '../../../components/ui';
import { formatNearDay } from '../../../format/dates';
import { useExerciseLookup } from '../../../hooks/data/account';
import { useDigests } from '../../../hooks/data/digests';
import { usePremium } from '../../../hooks/premium/usePremium';
import { useAllTime } from '../../../hooks/progress/useAllTime';
import { useOpenWorkout } from '../../../hooks/progress/useOpenWorkout';
import { useToday } from '../../../hooks/useNow';
import { space, themedStyles } from '../../../theme';
import { ExerciseTotals } from '../ExerciseTotals';

interface MuscleSheetProps {
  tally: MuscleTally;
  /** Every exercise of the period. */
  exercises: readonly ExerciseTally[];
  periodName: string;
  onClose: () => void;
}

export function MuscleSheet({ tally, exercises, periodName, onClose }: MuscleSheetProps) {
  const navigation = useNavigation();
  const today = useToday();
  const exerciseOf = useExerciseLookup();
  const openWorkout = useOpenWorkout();
  const { firstOpenDay } = usePremium();
  const history = useDigests(useAllTime());
  const muscleOf = (exerciseId: string): Muscle => exerciseOf(exerciseId).primaryMuscle;
  const own = exercises.filter(({ exerciseId }) => muscleOf(exerciseId) === tally.muscle);
  const last = history.data && lastTrained(history.data, tally.muscle, muscleOf);
  const leaveTo = (go: () => unknown) => {
    onClose();
    return go();
  };

  function lastTime() {
    if (!history.data) return <Unread stored={history} count={1} height={58} />;
    if (!last) return <ListRow icon="time-outline" title="Not trained yet" />;
    const locked = isDayLocked(last.day, firstOpenDay);
    return (
      <ListRow
        icon={locked ? 'lock-closed' : 'time-outline'}
        title="Last trained"
        subtitle={
          locked ? `Over ${FREE_HISTORY_DAYS} days ago` : `${formatNearDay(last.day, today)} · ${last.name}`
        }
        onPress={() => leaveTo(() => openWorkout(last))}
      />
    );
  }

  return (
    <Sheet title={MUSCLE_LABELS[tally.muscle]} subtitle={periodName} onClose={onClose}>
      <ReadOnlyTiles metrics={['sets', 'reps', 'volumeKg']} totals={tally} />
      <Column style={styles.flush}>
        {lastTime()}
        {own.length > 0 && <Divider />}
        <ExerciseTotals
          exercises={own}
          onOpen={(exerciseId) => leaveTo(() => navigation.navigate('Record', { exerciseId }))}
        />
      </Column>
    </Sheet>
  );
}

const styles = themedStyles(() => ({
  flush: { marginHorizontal: -space.lg },
}));
