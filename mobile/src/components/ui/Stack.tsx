import { View, type ViewProps } from 'react-native';
import { space, themedStyles, type Space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: Space;
  /** Takes the room left in its parent. */
  grow?: boolean;
  centered?: boolean;
}

export function Column({ gap, grow, centered, style, ...rest }: StackProps) {
  return (
    <View
      style={[gap && { gap: space[gap] }, grow && styles.grow, centered && styles.centered, style]}
      {...rest}
    />
  );
}

interface RowProps extends StackProps {
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

export function Row({ spread, wrap, style, ...rest }: RowProps) {
  return <Column style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} {...rest} />;
}

const styles = themedStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
}));
