import { rowNumber, type Block } from '@rackmates/core/live/draft';
import type { Typing } from '@rackmates/core/live/typing';
import type { Unit } from '@rackmates/core/weights/units';
import { memo } from 'react';
import { View } from 'react-native';
import { Button, Card } from '../../../components/ui';
import { useExerciseLookup } from '../../../hooks/data/account';
import { space, themedStyles } from '../../../theme';
import { ColumnHeads } from './ColumnHeads';
import { ExerciseHeading } from './ExerciseHeading';
import { useAnchor } from './listContext';
import { SetRow } from './SetRow';
import { SupersetTag } from './SupersetTag';
import { useAdding } from './useAdding';

interface ExerciseCardProps {
  block: Block;
  unit: Unit;
  isLive: boolean;
  /** These two are null unless they are about one of this card's rows. */
  currentRowId: string | null;
  typing: Typing | null;
}

const AddSetButton = memo(function AddSetButton({ blockId }: { blockId: string }) {
  const { addSet } = useAdding();
  return <Button small look="link" icon="add" label="Add set" onPress={() => addSet(blockId)} />;
});

export const ExerciseCard = memo(function ExerciseCard({
  block,
  unit,
  isLive,
  currentRowId,
  typing,
}: ExerciseCardProps) {
  const anchor = useAnchor(block.id);
  const exercise = useExerciseLookup()(block.exerciseId);
  return (
    <View ref={anchor} collapsable={false} role="group" aria-label={exercise.name}>
      <Card flush style={styles.card}>
        <SupersetTag superset={block.superset} />
        <ExerciseHeading blockId={block.id} exercise={exercise} unit={unit} />
        <ColumnHeads loadType={block.loadType} unit={unit} isLive={isLive} />
        {block.rows.map((row, index) => (
          <SetRow
            key={row.id}
            row={row}
            number={rowNumber(block.rows, index)}
            unit={unit}
            isLive={isLive}
            isCurrent={row.id === currentRowId}
            typing={typing?.rowId === row.id ? typing : null}
          />
        ))}
        <AddSetButton blockId={block.id} />
      </Card>
    </View>
  );
});

const styles = themedStyles(() => ({
  card: { paddingTop: space.sm, paddingBottom: 2 },
}));
