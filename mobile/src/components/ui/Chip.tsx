import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Tap } from './Tap';
import { Text } from './Text';

interface ChipProps {
  label: string;
  /** What the chip shows, where that is shorter than its accessible name. */
  title?: string;
  selected: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

export function Chip({ title, selected, ...rest }: ChipProps) {
  return (
    <Tap role="checkbox" aria-checked={selected} style={styles.target} {...rest}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="label" color={selected ? 'onLight' : 'soft'}>
          {title ?? rest.label}
        </Text>
      </View>
    </Tap>
  );
}

/** Chips that scroll sideways, out to the edges of a page with the usual margin. */
export function ChipStrip({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = themedStyles((palette) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radius.round,
    backgroundColor: palette.track,
  },
  selected: { backgroundColor: palette.text },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  stripContent: { gap: space.sm, paddingHorizontal: space.lg },
}));
