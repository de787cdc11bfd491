import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useCompeteBadge } from '../hooks/compete/useCompeteBadge';
import { useCrewBadge } from '../hooks/crew/useCrewBadge';
import { useStableCallback } from '../hooks/useStableCallback';
import { column, themedStyles } from '../theme';
import { TabButton } from './TabButton';
import type { TabParams } from './tabParams';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const badges: Record<string, number> = { Crew: useCrewBadge(), Compete: useCompeteBadge() };
  const selectTab = useStableCallback((name: keyof TabParams) => {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  });
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label="Main" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as keyof TabParams}
            selected={index === state.index}
            badge={badges[name] ?? 0}
            onSelect={selectTab}
          />
        ))}
      </View>
    </View>
  );
}

const styles = themedStyles((palette) => ({
  bar: { borderTopWidth: 1, borderTopColor: palette.line, backgroundColor: palette.card },
  tabs: { ...column, flexDirection: 'row' },
}));
