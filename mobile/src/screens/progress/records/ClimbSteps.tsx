import type { ClimbStep } from '@rackmates/core/progress/climb';
import type { RecordKind } from '@rackmates/core/records/record';
import { dayOf, type Day } from '@rackmates/core/time/day';
import { useMemo } from 'react';
import { Icon, ListRow, Notice, Row, Text } from '../../../components/ui';
import { formatNearDay } from '../../../format/dates';
import { formatRecord, formatRise } from '../../../format/records';
import { formatWeight } from '../../../format/weights';
import { useUnit } from '../../../hooks/data/account';
import { useDigests } from '../../../hooks/data/digests';
import { useAllTime } from '../../../hooks/progress/useAllTime';
import { useOpenWorkout } from '../../../hooks/progress/useOpenWorkout';
import { FoldedList } from '../FoldedList';

interface ClimbStepsProps {
  kind: RecordKind;
  steps: readonly ClimbStep[];
  today: Day;
}

/** Newest first. A step outlives its workout, and links to it only while that exists. */
export function ClimbSteps({ kind, steps, today }: ClimbStepsProps) {
  const unit = useUnit();
  const open = useOpenWorkout();
  const { data: digests, error, retry } = useDigests(useAllTime());
  const workouts = useMemo(() => new Map(digests?.map((digest) => [digest.id, digest])), [digests]);

  const row = ({ entry, value, gain }: ClimbStep) => {
    const workout = workouts.get(entry.workoutId);
    const record = formatRecord(kind, value, unit);
    const day = formatNearDay(dayOf(entry.achievedAt), today);
    return (
      <ListRow
        key={entry.id}
        title={kind === 'max_reps' ? record : `${formatWeight(entry.weightKg, unit)} × ${entry.reps}`}
        subtitle={kind === 'est_1rm' ? `Est. ${record} · ${day}` : day}
        onPress={workout && (() => open(workout))}
        trailing={
          <Row gap="sm">
            <Text variant="caption" color={gain === null ? 'muted' : 'gain'}>
              {formatRise({ kind, rise: gain }, unit)}
            </Text>
            <Icon name="chevron-forward" size={18} color={workout ? 'muted' : 'clear'} />
          </Row>
        }
      />
    );
  };
  return (
    <>
      {error !== null && <Notice kind="error" message={error} action={{ label: 'Retry', onPress: retry }} />}
      <FoldedList items={[...steps].reverse()} noun="step" shownAtFirst={10} row={row} />
    </>
  );
}
