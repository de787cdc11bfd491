import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, themedStyles } from '../../theme';
import { Text } from './Text';

/** How many things wait. Nothing shows at zero. */
export function CountBadge({ count, style }: { count: number; style?: StyleProp<ViewStyle> }) {
  if (count <= 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = themedStyles((palette) => ({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.cheer,
  },
}));
