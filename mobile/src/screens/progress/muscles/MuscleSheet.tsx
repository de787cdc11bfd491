import type { Muscle } from '@rackmates/core/exercises/exercise';
import { MUSCLE_LABELS } from '@rackmates/core/exercises/labels';
import { FREE_HISTORY_DAYS, isDayLocked } from '@rackmates/core/premium/gates';
import { lastTrained, type MuscleTally } from '@rackmates/core/progress/breakdown';
import { useNavigation } from '@react-navigation/native';
import { periodTitle } from '../../../components/progress/periodWords';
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
import type { PeriodFigures } from '../period/usePeriodFigures';

interface MuscleSheetProps {
  tally: MuscleTally;
  figures: PeriodFigures;
  onClose: () => void;
}

export function MuscleSheet({ tally, figures, onClose }: MuscleSheetProps) {
  const navigation = useNavigation();
  const today = useToday();
  const exerciseOf = useExerciseLookup();
  const openWorkout = useOpenWorkout();
  const { firstOpenDay } = usePremium();
  const history = useDigests(useAllTime());
  const muscleOf = (exerciseId: string): Muscle => exerciseOf(exerciseId).primaryMuscle;
  const exercises = figures.exercises.filter(({ exerciseId }) => muscleOf(exerciseId) === tally.muscle);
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
    <Sheet
      title={MUSCLE_LABELS[tally.muscle]}
      subtitle={periodTitle(figures.period, today)}
      onClose={onClose}
    >
      <ReadOnlyTiles metrics={['sets', 'reps', 'volumeKg']} totals={tally} />
      <Column style={styles.flush}>
        {lastTime()}
        {exercises.length > 0 && <Divider />}
        <ExerciseTotals
          exercises={exercises}
          onOpen={(exerciseId) => leaveTo(() => navigation.navigate('Record', { exerciseId }))}
        />
      </Column>
    </Sheet>
  );
}

const styles = themedStyles(() => ({
  flush: { marginHorizontal: -space.lg },
}));
