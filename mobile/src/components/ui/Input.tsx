import { createContext, use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { font, palette, radius, space, themedStyles } from '../../theme';

type NativeInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A sheet hands in its own input, which lifts the sheet above the keyboard. */
export const InputKindContext = createContext<{ Native: ComponentType<NativeInputProps> }>({
  Native: TextInput,
});

export interface InputProps extends NativeInputProps {
  /** The accessible name. */
  label: string;
  invalid?: boolean;
  round?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bare box that fields, search and the composer share. */
export function Input({
  label,
  invalid,
  round,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps) {
  const kind = use(InputKindContext);
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.box, round && styles.round, focused && styles.focused, invalid && styles.invalid]}>
      {leading}
      <kind.Native
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={palette.muted}
        // Android draws the selection opaque, so it needs a darker colour for text contrast.
        selectionColor={Platform.OS === 'android' ? palette.action : palette.link}
        cursorColor={palette.link}
        selectionHandleColor={palette.link}
        maxFontSizeMultiplier={1.6}
        style={[styles.input, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {trailing}
    </View>
  );
}

const styles = themedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 2,
    borderColor: palette.field,
    borderRadius: radius.field,
    backgroundColor: palette.field,
  },
  round: { borderRadius: radius.sheet },
  focused: { borderColor: palette.link },
  invalid: { borderColor: palette.loss },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingVertical: 10,
    fontFamily: font.regular,
    fontSize: 16,
    color: palette.text,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
