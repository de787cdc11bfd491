import { View } from 'react-native';
import { palette, radius, themedStyles, type ColorRole } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  color?: ColorRole;
  ground?: ColorRole;
  size?: number;
}

export function IconDisc({ icon, color = 'link', ground = 'card', size = 44 }: IconDiscProps) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: palette[ground] }]}>
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = themedStyles(() => ({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
}));
