import type { ComponentProps, ReactNode } from 'react';
import { Tap, Text } from '../../../components/ui';
import { radius, themedStyles, TOUCH_TARGET, type ColorRole } from '../../../theme';
import { CELL_TEXT_SCALE } from '../editor/columns';

const INK = {
  plain: 'text',
  command: 'text',
  primary: 'text',
  outlined: 'text',
  chosen: 'onLight',
  gold: 'record',
  goldHeld: 'record',
  goldArmed: 'onLight',
} satisfies Record<string, ColorRole>;

export type KeyLook = keyof typeof INK;

interface KeyProps extends Omit<ComponentProps<typeof Tap>, 'style'> {
  text?: string;
  look?: KeyLook;
  /** For words and long numbers. */
  small?: boolean;
  children?: ReactNode;
}

/** One key of the keypad or the dock. It takes an equal share of its row. */
export function Key({ text, look = 'plain', small, children, ...tap }: KeyProps) {
  return (
    <Tap style={[styles.key, styles[look]]} {...tap}>
      {text !== undefined && (
        <Text
          variant="strong"
          color={INK[look]}
          maxFontSizeMultiplier={CELL_TEXT_SCALE}
          style={small ? [text.length > 4 && styles.long, text.length > 5 && styles.longer] : styles.large}
        >
          {text}
        </Text>
      )}
      {children}
    </Tap>
  );
}

const styles = themedStyles((palette) => ({
  key: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.clear,
    borderRadius: radius.field,
  },
  plain: { backgroundColor: palette.field },
  command: { backgroundColor: palette.page },
  primary: { backgroundColor: palette.action },
  outlined: { borderColor: palette.outline, borderRadius: radius.round },
  chosen: { borderRadius: radius.round, backgroundColor: palette.text },
  gold: { backgroundColor: palette.field },
  goldHeld: { borderColor: palette.record, backgroundColor: palette.recordTint },
  goldArmed: { backgroundColor: palette.record },
  large: { fontSize: 20, lineHeight: 26 },
  long: { letterSpacing: -0.6 },
  longer: { fontSize: 12 },
}));
