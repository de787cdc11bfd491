import type { Bests } from '@rackmates/core/records/record';
import type { Unit } from '@rackmates/core/weights/units';
import { memo } from 'react';
import { IconButton, Row, Tap, Text } from '../../../components/ui';
import { formatClock } from '../../../format/durations';
import { useExerciseSettings } from '../../../hooks/data/account';
import { useAppSelector } from '../../../store/hooks';
import { selectRestSeconds } from '../../../store/live/selectors';
import { selectBests } from '../../../store/records/selectors';
import { space, themedStyles, TOUCH_TARGET } from '../../../theme';
import { formatRecord } from '../../../format/records';
import type { Exercise } from '@rackmates/core/exercises/exercise';
import { useList } from './listContext';
import { useExerciseMenu } from './useExerciseMenu';

interface ExerciseHeadingProps {
  blockId: string;
  exercise: Exercise;
  unit: Unit;
}

function recordText({ max_weight: weight, max_reps: reps }: Bests, unit: Unit) {
  if (weight !== undefined) return `Record ${formatRecord('max_weight', weight, unit)}`;
  return reps === undefined ? null : `Record ${formatRecord('max_reps', reps, unit)}`;
}

export const ExerciseHeading = memo(function ExerciseHeading({
  blockId,
  exercise,
  unit,
}: ExerciseHeadingProps) {
  const { openSheet } = useList();
  const openMenu = useExerciseMenu(blockId, exercise);
  const bests = useAppSelector((state) => selectBests(state)[exercise.id]);
  const restSeconds = useAppSelector((state) => selectRestSeconds(state, exercise.id));
  const { note } = useExerciseSettings(exercise.id);
  return (
    <Row style={styles.heading}>
      <Tap
        label={`${exercise.name} history`}
        style={styles.words}
        onPress={() => openSheet({ kind: 'history', exerciseId: exercise.id })}
      >
        <Text variant="heading" numberOfLines={2}>
          {exercise.name}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={1}>
          {[recordText(bests ?? {}, unit), `Rest ${formatClock(restSeconds)}`].filter(Boolean).join(' · ')}
        </Text>
        {note !== '' && (
          <Text variant="secondary" color="soft" numberOfLines={2}>
            {note}
          </Text>
        )}
      </Tap>
      <IconButton
        label={`${exercise.name} options`}
        icon="ellipsis-horizontal"
        color="muted"
        ground="clear"
        onPress={openMenu}
      />
    </Row>
  );
});

const styles = themedStyles(() => ({
  heading: {
    alignItems: 'flex-start',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingBottom: space.xs,
  },
  words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
