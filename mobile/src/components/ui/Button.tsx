import { ActivityIndicator } from 'react-native';
import { palette, radius, space, themedStyles, TOUCH_TARGET, type ColorRole } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

const LOOKS = {
  primary: { ground: 'action', ink: 'text' },
  secondary: { ground: 'field', ink: 'text' },
  /** On a coloured card or header. */
  light: { ground: 'text', ink: 'onLight' },
  link: { ground: 'clear', ink: 'link' },
  danger: { ground: 'dangerDeep', ink: 'text' },
  dangerLink: { ground: 'clear', ink: 'danger' },
} satisfies Record<string, { ground: ColorRole; ink: ColorRole }>;

interface ButtonProps extends Omit<TapProps, 'children'> {
  /** What the button shows, where that is shorter than its accessible name. */
  title?: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** A pill for rows and cards. */
  small?: boolean;
  busy?: boolean;
}

export function Button({ title, look = 'primary', icon, small, busy, onPress, style, ...rest }: ButtonProps) {
  const { ground, ink } = LOOKS[look];
  return (
    <Tap
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, small && styles.small, { backgroundColor: palette[ground] }, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} size={small ? 16 : 20} color={ink} />
      )}
      <Text variant={small ? 'strong' : 'heading'} color={ink} centered style={styles.title}>
        {title ?? rest.label}
      </Text>
    </Tap>
  );
}

const styles = themedStyles(() => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  small: { minHeight: TOUCH_TARGET, gap: 6, borderRadius: radius.round },
  title: { flexShrink: 1 },
}));
