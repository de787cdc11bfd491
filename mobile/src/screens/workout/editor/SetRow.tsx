import { isOpen, type Row } from '@rackmates/core/live/draft';
import type { Typing } from '@rackmates/core/live/typing';
import type { Unit } from '@rackmates/core/weights/units';
import { memo } from 'react';
import { View } from 'react-native';
import { FieldError, IconButton } from '../../../components/ui';
import { setName } from '../../../format/sets';
import { space, themedStyles } from '../../../theme';
import { CheckButton, type RowStatus } from './CheckButton';
import { columns } from './columns';
import { fieldView, problemText } from './fieldText';
import { LastTimeCell } from './LastTimeCell';
import { useAnchor } from './listContext';
import { SetField } from './SetField';
import { SetNumber } from './SetNumber';
import { SwipeToRemove } from './SwipeToRemove';
import { useRemoveRow } from './useRemoveRow';

interface SetRowProps {
  row: Row;
  number: number;
  unit: Unit;
  isLive: boolean;
  isCurrent: boolean;
  /** Only for the row that is being typed into. */
  typing: Typing | null;
}

function statusOf(row: Row, isCurrent: boolean): RowStatus {
  if (isOpen(row)) return isCurrent ? 'current' : 'waiting';
  return row.isPr ? 'record' : 'done';
}

export const SetRow = memo(function SetRow({ row, number, unit, isLive, isCurrent, typing }: SetRowProps) {
  const anchor = useAnchor(row.id);
  const remove = useRemoveRow(row.id);
  const name = setName(row.label, number);
  const status = statusOf(row, isCurrent);
  const problem = typing && problemText(typing, row);
  return (
    <View ref={anchor} collapsable={false}>
      <SwipeToRemove onRemove={remove}>
        <View style={[columns.line, styles.row, isLive && styles[status]]}>
          {status === 'current' && <View style={styles.marker} />}
          <SetNumber id={row.id} label={row.label} rpe={row.rpe} number={number} />
          <LastTimeCell
            rowId={row.id}
            lastTime={isLive ? row.lastTime : null}
            unit={unit}
            canCopy={isOpen(row)}
            isPr={status === 'record'}
          />
          <SetField label={`${name} weight`} {...fieldView(row, 'load', unit, typing, isLive)} />
          <SetField label={`${name} reps`} {...fieldView(row, 'reps', unit, typing, isLive)} />
          {isLive ? (
            <CheckButton rowId={row.id} name={name} status={status} />
          ) : (
            <IconButton
              label={`Remove ${name.toLowerCase()}`}
              icon="trash-outline"
              color="muted"
              ground="clear"
              style={columns.check}
              onPress={remove}
            />
          )}
        </View>
      </SwipeToRemove>
      {problem ? (
        <View style={styles.problem}>
          <FieldError message={problem} />
        </View>
      ) : null}
    </View>
  );
});

const styles = themedStyles((palette) => ({
  row: { paddingVertical: space.xs },
  waiting: {},
  current: {},
  done: { backgroundColor: palette.doneTint },
  record: { backgroundColor: palette.recordTint },
  marker: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3, backgroundColor: palette.link },
  problem: { alignItems: 'flex-end', paddingHorizontal: space.md, paddingBottom: space.xs },
}));
