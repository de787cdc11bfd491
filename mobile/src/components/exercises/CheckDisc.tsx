import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';
import { Icon } from '../ui';

/** Shows whether the row or card around it is chosen. */
export function CheckDisc({ checked }: { checked: boolean }) {
  return (
    <View style={[styles.disc, checked && styles.checked]}>
      {checked && <Icon name="checkmark" size={18} />}
    </View>
  );
}

const styles = themedStyles((palette) => ({
  disc: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.muted,
    borderRadius: radius.round,
  },
  checked: { borderColor: palette.action, backgroundColor: palette.action },
}));
