import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { themedStyles, typeScale, type ColorRole, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  centered?: boolean;
  /** Figures of equal width, for clocks and columns. */
  tabular?: boolean;
  /** Takes the rest of its row, and wraps or shortens there. */
  grow?: boolean;
}

const MAX_TEXT_SCALE = 1.6;

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  centered,
  tabular,
  grow,
  style,
  ...rest
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[
        styles[variant],
        colorStyles[color],
        centered && styles.centered,
        tabular && styles.tabular,
        grow && styles.grow,
        rest.adjustsFontSizeToFit && styles.autoLineHeight,
        style,
      ]}
      {...rest}
    />
  );
});

const styles = themedStyles(() => ({
  ...typeScale,
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  grow: { flex: 1 },
  // With a fixed lineHeight, iOS can shrink `adjustsFontSizeToFit` text to its 4 pt minimum.
  autoLineHeight: { lineHeight: undefined },
}));

const colorStyles = themedStyles((palette) =>
  Object.fromEntries(Object.entries(palette).map(([role, color]) => [role, { color }])),
);
