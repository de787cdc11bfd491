import { isDayLocked } from '@rackmates/core/premium/gates';
import { bestByReps, type RepBest } from '@rackmates/core/progress/bestByReps';
import type { Day } from '@rackmates/core/time/day';
import { View } from 'react-native';
import { Unread } from '../../../components/progress/Unread';
import { EmptyState, Icon, ListGroup, Row, SectionTitle, Tap, Text } from '../../../components/ui';
import { formatNearDay } from '../../../format/dates';
import { formatCount } from '../../../format/numbers';
import { formatWeight } from '../../../format/weights';
import { useUnit } from '../../../hooks/data/account';
import { useBests } from '../../../hooks/data/records';
import { useExerciseSessions } from '../../../hooks/data/workouts';
import { usePremium } from '../../../hooks/premium/usePremium';
import { useOpenWorkout } from '../../../hooks/progress/useOpenWorkout';
import { radius, space, themedStyles } from '../../../theme';

export function RepBests({ exerciseId, today }: { exerciseId: string; today: Day }) {
  const unit = useUnit();
  const open = useOpenWorkout();
  const { firstOpenDay } = usePremium();
  const records = useBests()[exerciseId] ?? {};
  const sessions = useExerciseSessions(exerciseId);
  if (!sessions.data) return <Unread stored={sessions} count={5} height={60} />;
  const bests = bestByReps(sessions.data, records);
  if (bests.length === 0) {
    return (
      <EmptyState
        icon="barbell"
        title="No sets to compare"
        message="Finish a workout with this lift to see your best weight at each rep count."
      />
    );
  }
  const heaviest = Math.max(...bests.map(({ weightKg }) => weightKg));

  const row = ({ reps, weightKg, workoutId, day }: RepBest) => {
    const [count, weight] = [formatCount(reps, 'rep'), formatWeight(weightKg, unit)];
    return (
      <Tap
        key={reps}
        label={`${count}: ${weight}`}
        style={styles.row}
        onPress={() => open({ id: workoutId, day })}
      >
        <Row gap="sm">
          <Text variant="strong">{count}</Text>
          <Text variant="secondary" color="muted" numberOfLines={1} grow>
            {formatNearDay(day, today)}
          </Text>
          <Text variant="strong" color="record" tabular>
            {weight}
          </Text>
          <Icon
            name={isDayLocked(day, firstOpenDay) ? 'lock-closed' : 'chevron-forward'}
            size={16}
            color="muted"
          />
        </Row>
        <View style={[styles.bar, { width: `${(100 * weightKg) / heaviest}%` }]} />
      </Tap>
    );
  };
  return (
    <>
      <SectionTitle title="Best weight at each rep count" />
      <ListGroup>{bests.map(row)}</ListGroup>
    </>
  );
}

const styles = themedStyles((palette) => ({
  row: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 14 },
  bar: { height: 5, borderRadius: radius.round, backgroundColor: palette.record },
}));
