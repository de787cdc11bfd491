import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDisplay } from '../../../hooks/useDisplay';
import { column, radius, shadow, space, themedStyles } from '../../../theme';

const SHORT_SCREEN = 700;

export const useIsShortScreen = (): boolean => useDisplay().height < SHORT_SCREEN;

/** The panel under the thumb that holds the dock or the keypad. The list ends above it, so it covers no set. */
export function Tray({ label, children }: { label: string; children: ReactNode }) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, space.sm);
  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.tray, useIsShortScreen() && styles.short, { paddingBottom }]}
    >
      {children}
    </View>
  );
}

export const keyRows = themedStyles(() => ({
  grid: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
}));

const styles = themedStyles((palette) => ({
  tray: {
    ...column,
    paddingTop: space.md,
    paddingHorizontal: space.md,
    borderTopWidth: 1,
    borderColor: palette.line,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
    boxShadow: shadow.dock,
  },
  short: { paddingTop: space.sm },
}));
