import type { ExerciseTally } from '@rackmates/core/workouts/digest';
import { ListRow } from '../../components/ui';
import { formatCount } from '../../format/numbers';
import { formatWeight } from '../../format/weights';
import { useExerciseLookup, useUnit } from '../../hooks/data/account';
import { FoldedList } from './FoldedList';

interface ExerciseTotalsProps {
  exercises: readonly ExerciseTally[];
  onOpen: (exerciseId: string) => unknown;
}

export function ExerciseTotals({ exercises, onOpen }: ExerciseTotalsProps) {
  const unit = useUnit();
  const exerciseOf = useExerciseLookup();
  const row = ({ exerciseId, sets, reps, volumeKg }: ExerciseTally, rank: number) => {
    const volume = volumeKg > 0 ? ` · ${formatWeight(volumeKg, unit)}` : '';
    return (
      <ListRow
        key={rank}
        title={exerciseOf(exerciseId).name}
        subtitle={`${formatCount(sets, 'set')} · ${formatCount(reps, 'rep')}${volume}`}
        onPress={() => onOpen(exerciseId)}
      />
    );
  };
  return <FoldedList items={exercises} noun="exercise" shownAtFirst={5} row={row} />;
}
