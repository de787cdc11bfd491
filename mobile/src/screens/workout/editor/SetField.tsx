import type { FieldAddress } from '@rackmates/core/live/editor';
import { memo } from 'react';
import { Tap, Text } from '../../../components/ui';
import { edits } from '../../../store/live/editorSlice';
import { radius, themedStyles, TOUCH_TARGET } from '../../../theme';
import { CELL_TEXT_SCALE, columns } from './columns';
import { useEditor } from './editorContext';

export type FieldLook = 'open' | 'logged' | 'selected' | 'typing' | 'wrong';

interface SetFieldProps extends FieldAddress {
  label: string;
  text: string;
  look: FieldLook;
}

const LARGE_FIGURES = { load: 5, reps: 3 };

interface FieldTextProps {
  text: string;
  isLong: boolean;
  isSelected: boolean;
}

const FieldText = memo(function FieldText({ text, isLong, isSelected }: FieldTextProps) {
  return (
    <Text
      variant={isLong ? 'strong' : 'heading'}
      numberOfLines={1}
      maxFontSizeMultiplier={CELL_TEXT_SCALE}
      style={[styles.text, !isLong && styles.figure, isSelected && styles.selection]}
    >
      {text}
    </Text>
  );
});

export const SetField = memo(function SetField({ label, text, look, ...address }: SetFieldProps) {
  const { send } = useEditor();
  const isLong = text.length > LARGE_FIGURES[address.field];
  return (
    <Tap
      label={label}
      accessibilityValue={{ text }}
      style={[styles.field, columns[address.field], styles[look]]}
      onPress={() => send(edits.fieldOpened(address))}
    >
      <FieldText text={text} isLong={isLong} isSelected={look === 'selected'} />
    </Tap>
  );
});

const styles = themedStyles((palette) => ({
  field: {
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.clear,
    borderRadius: radius.field,
  },
  open: { backgroundColor: palette.field },
  logged: {},
  selected: { borderColor: palette.link, backgroundColor: palette.field },
  typing: { borderColor: palette.link, backgroundColor: palette.field },
  wrong: { borderColor: palette.loss, backgroundColor: palette.field },
  // `numberOfLines` clips in a browser, and each clip adds to the cost of painting a check.
  text: { overflow: 'visible' },
  figure: { fontSize: 18 },
  selection: { borderRadius: 3, backgroundColor: palette.action },
}));
