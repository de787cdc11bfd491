import type { Exercise } from '@rackmates/core/exercises/exercise';
import { isDayLocked } from '@rackmates/core/premium/gates';
import { RECORD_KINDS } from '@rackmates/core/records/record';
import { useState } from 'react';
import {
  Button,
  Column,
  EmptyState,
  ErrorState,
  Notice,
  Row,
  Sheet,
  Skeleton,
  Text,
} from '../../../components/ui';
import { formatRecord, KIND_NAMES } from '../../../format/records';
import { useUnit } from '../../../hooks/data/account';
import { useBests } from '../../../hooks/data/records';
import { useExerciseUsage } from '../../../hooks/data/totals';
import { useExerciseSessions } from '../../../hooks/data/workouts';
import { usePremium } from '../../../hooks/premium/usePremium';
import { radius, space, themedStyles } from '../../../theme';
import { PastSession } from './PastSession';

const PAGE = 8;

function Records({ exerciseId }: { exerciseId: string }) {
  const bests = useBests()[exerciseId];
  const unit = useUnit();
  if (!bests) return null;
  return (
    <Row gap="sm" wrap>
      {RECORD_KINDS.map(
        (kind) =>
          bests[kind] !== undefined && (
            <Column key={kind} style={styles.record}>
              <Text variant="cardTitle" color="record">
                {formatRecord(kind, bests[kind], unit)}
              </Text>
              <Text variant="secondary" color="soft">
                {KIND_NAMES[kind]}
              </Text>
            </Column>
          ),
      )}
    </Row>
  );
}

export function HistorySheet({ exercise, onClose }: { exercise: Exercise; onClose: () => void }) {
  const [limit, setLimit] = useState(PAGE);
  const { data, error, retry } = useExerciseSessions(exercise.id, limit);
  const total = useExerciseUsage()[exercise.id]?.workouts ?? 0;
  const { firstOpenDay, unlock } = usePremium();
  // Last time is always shown, however long ago it was.
  const open = data?.filter(({ day }, index) => index === 0 || !isDayLocked(day, firstOpenDay)) ?? [];
  function seeAll() {
    onClose();
    return unlock('history');
  }
  function footer() {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    if (!data) return <Skeleton height={64} />;
    if (total === 0)
      return (
        <EmptyState icon="time" title="No past sessions" message="Today’s shows here once you finish." />
      );
    if (open.length < data.length) {
      return (
        <Notice
          icon="lock-closed"
          message="Older sessions are part of Premium."
          action={{ label: 'Unlock', onPress: seeAll }}
        />
      );
    }
    return (
      total > limit && <Button small look="link" label="Show older" onPress={() => setLimit(limit + PAGE)} />
    );
  }
  return (
    <Sheet title={exercise.name} subtitle="Records and past sessions" onClose={onClose}>
      <Records exerciseId={exercise.id} />
      {open.map((session) => (
        <PastSession key={session.workoutId} session={session} />
      ))}
      {footer()}
    </Sheet>
  );
}

const styles = themedStyles((palette) => ({
  record: {
    flexGrow: 1,
    padding: space.md,
    borderRadius: radius.button,
    backgroundColor: palette.recordTint,
  },
}));
