import { View } from 'react-native';
import { avatarColors, palette, radius, themedStyles, type ColorRole } from '../../theme';
import { Text } from './Text';

interface AvatarProps {
  person: { handle: string; displayName: string };
  size?: number;
  ring?: ColorRole;
}

const colorOf = (handle: string) =>
  avatarColors[
    [...handle].reduce((sum, letter) => (sum * 137 + letter.charCodeAt(0)) % 9973, 0) % avatarColors.length
  ];

/** The name stands beside it, so screen readers skip it. */
export function Avatar({ person, size = 40, ring }: AvatarProps) {
  const [initial = '?'] = person.displayName;
  return (
    <View
      aria-hidden
      style={[{ width: size, height: size }, ring && [styles.ring, { borderColor: palette[ring] }]]}
    >
      <View style={[styles.disc, { backgroundColor: colorOf(person.handle) }]}>
        <Text
          variant="strong"
          allowFontScaling={false}
          style={{ fontSize: Math.max(12, size * 0.38), lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      </View>
    </View>
  );
}

const styles = themedStyles(() => ({
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.round },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
}));
