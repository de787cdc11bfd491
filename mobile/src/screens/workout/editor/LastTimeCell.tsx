import type { Effort } from '@rackmates/core/live/draft';
import type { Unit } from '@rackmates/core/weights/units';
import { memo } from 'react';
import { View } from 'react-native';
import { RecordPill, Tap, Text } from '../../../components/ui';
import { formatEffort } from '../../../format/sets';
import { edits } from '../../../store/live/editorSlice';
import { themedStyles, TOUCH_TARGET } from '../../../theme';
import { CELL_TEXT_SCALE, columns } from './columns';
import { useEditor } from './editorContext';

interface LastTimeCellProps {
  rowId: string;
  lastTime: Effort | null;
  unit: Unit;
  /** A stray tap must not rewrite a set that is logged. */
  canCopy: boolean;
  isPr: boolean;
}

export const LastTimeCell = memo(function LastTimeCell({
  rowId,
  lastTime,
  unit,
  canCopy,
  isPr,
}: LastTimeCellProps) {
  const { send } = useEditor();
  const words = lastTime && formatEffort(lastTime, unit);
  const text = words && (
    <Text color="muted" numberOfLines={1} maxFontSizeMultiplier={CELL_TEXT_SCALE} style={styles.text}>
      {words}
    </Text>
  );
  if (lastTime && canCopy) {
    return (
      <Tap
        label={`Copy last time, ${words}`}
        style={[columns.lastTime, styles.cell]}
        onPress={() => send(edits.rowFilled({ rowId, ...lastTime }))}
      >
        {text}
      </Tap>
    );
  }
  return (
    <View style={[columns.lastTime, styles.cell]}>
      {text}
      {isPr && <RecordPill text="PR" />}
    </View>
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
