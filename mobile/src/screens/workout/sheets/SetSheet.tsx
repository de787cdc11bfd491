import type { Place } from '@rackmates/core/live/draft';
import { RPE_CHOICES, SET_LABELS } from '@rackmates/core/workouts/workout';
import { Button, Chip, Column, Row, Sheet, Text } from '../../../components/ui';
import { formatEntry, spotName } from '../../../format/sets';
import { useExerciseLookup } from '../../../hooks/data/account';
import { edits } from '../../../store/live/editorSlice';
import { space, themedStyles } from '../../../theme';
import { useEditor } from '../editor/editorContext';
import { LABEL_NAMES } from '../editor/SetMark';
import { useRemoveRow } from '../editor/useRemoveRow';

export function SetSheet({ place, onClose }: { place: Place; onClose: () => void }) {
  const { send } = useEditor();
  const { id: rowId, ...row } = place.row;
  const remove = useRemoveRow(rowId);
  const { name } = useExerciseLookup()(place.block.exerciseId);
  return (
    <Sheet title={spotName(place)} subtitle={name} onClose={onClose}>
      <Column gap="xs">
        <Text variant="overline" color="muted">
          Label
        </Text>
        <Row wrap style={styles.chips}>
          {SET_LABELS.map((label) => (
            <Chip
              key={label}
              label={LABEL_NAMES[label]}
              selected={row.label === label}
              onPress={() => send(edits.rowTagged({ rowId, label: row.label === label ? null : label }))}
            />
          ))}
        </Row>
      </Column>
      <Column gap="xs">
        <Text variant="overline" color="muted">
          RPE · 10 is no reps left
        </Text>
        <Row wrap style={styles.chips}>
          {RPE_CHOICES.map((rpe) => (
            <Chip
              key={rpe}
              label={`RPE ${formatEntry(rpe)}`}
              title={formatEntry(rpe)}
              selected={row.rpe === rpe}
              onPress={() => send(edits.rowTagged({ rowId, rpe: row.rpe === rpe ? null : rpe }))}
            />
          ))}
        </Row>
      </Column>
      <Button
        look="dangerLink"
        icon="trash-outline"
        label="Remove set"
        onPress={() => {
          onClose();
          remove();
        }}
      />
    </Sheet>
  );
}

const styles = themedStyles(() => ({
  chips: { columnGap: space.sm },
}));
