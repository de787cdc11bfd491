import { memo, useState } from 'react';
import { Animated, View } from 'react-native';
import { CountBadge, Icon, Tap, Text, useNativeDriver } from '../components/ui';
import { useDisplay } from '../hooks/useDisplay';
import { radius, space, themedStyles } from '../theme';
import type { TabParams } from './tabParams';

const ICONS = {
  Log: 'barbell',
  Crew: 'people',
  Compete: 'trophy',
  Progress: 'stats-chart',
  Profile: 'person',
} as const;

interface TabButtonProps {
  name: keyof TabParams;
  selected: boolean;
  badge: number;
  onSelect: (name: keyof TabParams) => void;
}

export const TabButton = memo(function TabButton({ name, selected, badge, onSelect }: TabButtonProps) {
  const { reducedMotion } = useDisplay();
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue: number) => {
    if (!reducedMotion)
      Animated.spring(scale, { toValue, speed: 40, bounciness: 10, useNativeDriver }).start();
  };
  const color = selected ? 'text' : 'muted';
  return (
    <Tap
      role="tab"
      label={badge > 0 ? `${name}, ${badge} new` : name}
      aria-selected={selected}
      style={styles.tab}
      onPress={() => onSelect(name)}
      onPressIn={() => springTo(0.85)}
      onPressOut={() => springTo(1)}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} size={24} color={color} />
      </Animated.View>
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {name}
      </Text>
      <View style={[styles.dot, selected && styles.lit]} />
      <CountBadge count={badge} style={styles.badge} />
    </Tap>
  );
});

const styles = themedStyles((palette) => ({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: space.sm, paddingBottom: space.xs },
  dot: { width: 4, height: 4, borderRadius: radius.round },
  lit: { backgroundColor: palette.link },
  badge: { position: 'absolute', top: space.xs, left: '56%' },
}));
