import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { themedStyles } from '../../theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name. */
  label: string;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** React Native shows a press for at least 130 ms. React Native Web has no minimum, and reads this instead. */
const releaseDelay = { delayPressOut: 50 };

/** Anything that can be pressed: it always has a role and a name, and shows the press. */
export function Tap({ label, onPress, role = 'button', style, ...rest }: TapProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={onPress && (() => void onPress())}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
      {...releaseDelay}
      {...rest}
    />
  );
}

const styles = themedStyles(() => ({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
