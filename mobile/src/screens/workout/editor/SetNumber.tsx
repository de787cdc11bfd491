import type { Row } from '@rackmates/core/live/draft';
import { memo } from 'react';
import { Tap, Text } from '../../../components/ui';
import { formatEntry, setName } from '../../../format/sets';
import { themedStyles, TOUCH_TARGET } from '../../../theme';
import { columns } from './columns';
import { useList } from './listContext';
import { SetMark } from './SetMark';

type SetNumberProps = Pick<Row, 'id' | 'label' | 'rpe'> & { number: number };

export const SetNumber = memo(function SetNumber({ id, label, rpe, number }: SetNumberProps) {
  const { openSheet } = useList();
  return (
    <Tap
      label={`Options for ${setName(label, number).toLowerCase()}`}
      style={[columns.set, styles.cell]}
      onPress={() => openSheet({ kind: 'set', rowId: id })}
    >
      <SetMark label={label} number={number} />
      {rpe !== null && (
        <Text variant="caption" color="muted" centered allowFontScaling={false}>
          @{formatEntry(rpe)}
        </Text>
      )}
    </Tap>
  );
});

const styles = themedStyles(() => ({
  cell: { height: TOUCH_TARGET, justifyContent: 'center' },
}));
