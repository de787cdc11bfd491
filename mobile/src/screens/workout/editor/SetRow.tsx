import type { Unit } from '@rackmates/core/weights/units';
import { memo } from 'react';
import { View } from 'react-native';
import { FieldError, IconButton } from '../../../components/ui';
import { setName } from '../../../format/sets';
import { space, themedStyles } from '../../../theme';
import { CheckButton } from './CheckButton';
import { columns } from './columns';
import { fieldView, problemText } from './fieldText';
import { LastTimeCell } from './LastTimeCell';
import { useAnchor } from './listContext';
import { SetField } from './SetField';
import { SetNumber } from './SetNumber';
import { SwipeToRemove } from './SwipeToRemove';
import { useRemoveRow } from './useRemoveRow';
import { useRowView } from './useRowView';

interface SetRowProps {
  rowId: string;
  unit: Unit;
  isLive: boolean;
}

function Cells({ rowId, unit, isLive, onRemove }: SetRowProps & { onRemove: () => void }) {
  const view = useRowView(rowId);
  if (!view) return null;
  const { row, number, status, typing } = view;
  const name = setName(row.label, number);
  const problem = typing && problemText(typing, row);
  return (
    <>
      <View style={[columns.line, styles.row, isLive && styles[status]]}>
        <SetNumber id={rowId} label={row.label} rpe={row.rpe} number={number} />
        <LastTimeCell
          rowId={rowId}
          lastTime={isLive ? row.lastTime : null}
          unit={unit}
          isPr={status === 'record'}
        />
        <SetField label={`${name} weight`} {...fieldView(row, 'load', unit, typing, isLive)} />
        <SetField label={`${name} reps`} {...fieldView(row, 'reps', unit, typing, isLive)} />
        {isLive ? (
          <CheckButton rowId={rowId} name={name} status={status} />
        ) : (
          <IconButton
            label={`Remove ${name.toLowerCase()}`}
            icon="trash-outline"
            color="muted"
            ground="clear"
            style={columns.check}
            onPress={onRemove}
          />
        )}
      </View>
      {problem ? (
        <View style={styles.problem}>
          <FieldError message={problem} />
        </View>
      ) : null}
    </>
  );
}

export const SetRow = memo(function SetRow(props: SetRowProps) {
  const anchor = useAnchor(props.rowId);
  const remove = useRemoveRow(props.rowId);
  return (
    <SwipeToRemove ref={anchor} onRemove={remove}>
      <Cells {...props} onRemove={remove} />
    </SwipeToRemove>
  );
});

const styles = themedStyles((palette) => ({
  row: { paddingVertical: space.xs },
  waiting: {},
  current: { borderLeftColor: palette.link },
  done: { backgroundColor: palette.doneTint },
  record: { backgroundColor: palette.recordTint },
  problem: { alignItems: 'flex-end', paddingHorizontal: space.md, paddingBottom: space.xs },
}));
