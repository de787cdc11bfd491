import { View } from 'react-native';
import { radius, themedStyles } from '../../theme';
import { ListRow, type ListRowProps } from './List';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  on: boolean;
  onChange: (on: boolean) => unknown;
}

/** The whole row is the switch, because the platform's own is smaller than a thumb. */
export function SwitchRow({ on, onChange, ...row }: SwitchRowProps) {
  const toggle = (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb} />
    </View>
  );
  return <ListRow role="switch" aria-checked={on} trailing={toggle} onPress={() => onChange(!on)} {...row} />;
}

const styles = themedStyles((palette) => ({
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: palette.outline },
  on: { alignItems: 'flex-end', backgroundColor: palette.action },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: palette.text },
}));
