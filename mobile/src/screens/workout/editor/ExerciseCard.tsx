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
import type { BlockOutline } from './editorSelectors';

interface ExerciseCardProps {
  block: BlockOutline;
  unit: Unit;
  isLive: boolean;
}

export const ExerciseCard = memo(function ExerciseCard({ block, unit, isLive }: ExerciseCardProps) {
  const anchor = useAnchor(block.id);
  const { addSet } = useAdding();
  const exercise = useExerciseLookup()(block.exerciseId);
  return (
    <View ref={anchor} collapsable={false} role="group" aria-label={exercise.name}>
      <Card flush style={styles.card}>
        <SupersetTag superset={block.superset} />
        <ExerciseHeading blockId={block.id} exercise={exercise} unit={unit} />
        <ColumnHeads loadType={block.loadType} unit={unit} isLive={isLive} />
        {block.rowIds.map((rowId) => (
          <SetRow key={rowId} rowId={rowId} unit={unit} isLive={isLive} />
        ))}
        <Button small look="link" icon="add" label="Add set" onPress={() => addSet(block.id)} />
      </Card>
    </View>
  );
});

const styles = themedStyles(() => ({
  card: { paddingTop: space.sm, paddingBottom: 2 },
}));
