import { lastLogged, type Spot } from '@rackmates/core/live/order';
import type { Load } from '@rackmates/core/prediction/situation';
import { memo } from 'react';
import { Column, IconButton, Row, Text } from '../../../components/ui';
import { spotName } from '../../../format/sets';
import { useExerciseLookup } from '../../../hooks/data/account';
import { edits } from '../../../store/live/editorSlice';
import { CELL_TEXT_SCALE } from '../editor/columns';
import { useEditor } from '../editor/editorContext';
import { platesText, useLoading } from '../plates/useLoading';

export interface FoldProps {
  isFolded: boolean;
  onFold: (isFolded: boolean) => void;
}

interface DockCaptionProps extends FoldProps {
  spot: Spot;
  load: Load | null;
  isArmed: boolean;
  canUndo: boolean;
}

const QUIET = { color: 'muted', ground: 'clear' } as const;
const LINE = { centered: true, numberOfLines: 1, maxFontSizeMultiplier: CELL_TEXT_SCALE };

const UndoButton = memo(function UndoButton({ disabled }: { disabled: boolean }) {
  const { getEditor, send } = useEditor();
  function undo() {
    const draft = getEditor()?.draft;
    const last = draft && lastLogged(draft);
    return last && send(edits.rowUnchecked(last.row.id));
  }
  return (
    <IconButton
      label="Uncheck last set"
      icon="arrow-undo-outline"
      disabled={disabled}
      onPress={undo}
      {...QUIET}
    />
  );
});

const FoldButton = memo(function FoldButton({ isFolded, onFold }: FoldProps) {
  return (
    <IconButton
      label={isFolded ? 'Show dock' : 'Fold dock'}
      icon={isFolded ? 'chevron-up' : 'chevron-down'}
      onPress={() => onFold(!isFolded)}
      {...QUIET}
    />
  );
});

function prompt({ spot, load, isArmed, isFolded }: DockCaptionProps) {
  if (isArmed) return 'tap again for a record';
  if (!spot.row) return 'one more?';
  if (isFolded) return 'up next';
  return load ? 'tap reps to log it' : 'pick a weight';
}

export function DockCaption(props: DockCaptionProps) {
  const { spot, load, isArmed, canUndo, isFolded, onFold } = props;
  const { name } = useExerciseLookup()(spot.block.exerciseId);
  const loading = useLoading(spot.block.exerciseId, load);
  return (
    <Row>
      <UndoButton disabled={!canUndo} />
      <Column grow>
        <Text variant="secondary" color={isArmed ? 'record' : 'soft'} {...LINE}>
          <Text variant="label" maxFontSizeMultiplier={CELL_TEXT_SCALE}>
            {spotName(spot)}
          </Text>
          {` · ${prompt(props)}`}
        </Text>
        <Text variant="secondary" color="muted" {...LINE}>
          {loading ? platesText(loading) : name}
        </Text>
      </Column>
      <FoldButton isFolded={isFolded} onFold={onFold} />
    </Row>
  );
}
