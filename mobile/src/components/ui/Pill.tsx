import { View } from 'react-native';
import { palette, radius, space, themedStyles, type ColorRole } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  text: string;
  icon?: IconName;
  ground?: ColorRole;
  color?: ColorRole;
}

export function Pill({ text, icon, ground = 'veil', color = 'text' }: PillProps) {
  return (
    <View style={[styles.pill, { backgroundColor: palette[ground] }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" color={color} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function RecordPill({ text }: { text: string }) {
  return <Pill text={text} icon="trophy" ground="record" color="onLight" />;
}

const styles = themedStyles(() => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  text: { flexShrink: 1 },
}));
