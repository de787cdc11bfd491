import { findRow, isOpen, type Effort } from '@rackmates/core/live/draft';
import type { Unit } from '@rackmates/core/weights/units';
import { memo } from 'react';
import { View } from 'react-native';
import { RecordPill, Tap, Text } from '../../../components/ui';
import { formatEffort } from '../../../format/sets';
import { edits } from '../../../store/live/editorSlice';
import { themedStyles, TOUCH_TARGET } from '../../../theme';
import { CELL_TEXT_SCALE, columns } from './columns';
import { useEditor } from './editorContext';
import { useList } from './listContext';

interface LastTimeCellProps {
  rowId: string;
  lastTime: Effort | null;
  unit: Unit;
  isPr: boolean;
}

export const LastTimeCell = memo(function LastTimeCell({ rowId, lastTime, unit, isPr }: LastTimeCellProps) {
  const { getEditor, send } = useEditor();
  const { openSheet } = useList();
  const badge = isPr && <RecordPill text="PR" />;
  if (!lastTime) return <View style={[columns.lastTime, styles.cell]}>{badge}</View>;

  // An accidental tap must not overwrite a completed set, so on those rows it opens the history sheet.
  function handlePress() {
    const draft = getEditor()?.draft;
    const location = draft && findRow(draft, rowId);
    if (location && !isOpen(location.row))
      return openSheet({ kind: 'history', exerciseId: location.block.exerciseId });
    return send(edits.rowFilled({ rowId, ...lastTime }));
  }
  const effortText = formatEffort(lastTime, unit);
  return (
    <Tap
      label={`${isPr ? 'PR. ' : ''}Last time ${effortText}`}
      style={[columns.lastTime, styles.cell]}
      onPress={handlePress}
    >
      <Text color="muted" numberOfLines={1} maxFontSizeMultiplier={CELL_TEXT_SCALE} style={styles.text}>
        {effortText}
      </Text>
      {badge}
    </Tap>
  );
});

const styles = themedStyles(() => ({
  cell: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
  },
  text: { fontSize: 14, lineHeight: 18 },
}));
