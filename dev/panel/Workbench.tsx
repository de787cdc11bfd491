import { themedStyles } from '@rackmates/mobile/src/theme';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { DevPanel } from './DevPanel';

const PHONE = { width: 390, height: 844 };
const BEZEL = 8;
/** Wider than a tablet held upright, which gets the app alone like a phone. */
const ROOM_FOR_PANEL = 900;

/** On a wide window, the app in a phone-sized frame beside the dev panel. */
export function Workbench({ children }: { children: ReactNode }) {
  const wide = useWindowDimensions().width >= ROOM_FOR_PANEL;
  return (
    <View style={wide ? styles.bench : styles.fill}>
      <View style={wide ? styles.phone : styles.fill}>{children}</View>
      {wide && (
        <View style={styles.panel}>
          <DevPanel />
        </View>
      )}
    </View>
  );
}

const styles = themedStyles((palette) => ({
  fill: { flex: 1 },
  bench: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 48,
    padding: 16,
    backgroundColor: '#020617',
  },
  phone: {
    width: PHONE.width + 2 * BEZEL,
    height: '100%',
    maxHeight: PHONE.height + 2 * BEZEL,
    overflow: 'hidden',
    borderWidth: BEZEL,
    borderColor: palette.field,
    borderRadius: 32,
  },
  panel: { width: 400, height: '100%', maxHeight: PHONE.height + 2 * BEZEL },
}));
