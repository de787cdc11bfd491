import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useCompeteBadge } from '../hooks/compete/useCompeteBadge';
import { useCrewBadge } from '../hooks/crew/useCrewBadge';
import { column, themedStyles } from '../theme';
import { TabButton } from './TabButton';
import type { TabParams } from './tabParams';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const badges: Record<string, number> = { Crew: useCrewBadge(), Compete: useCompeteBadge() };
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label="Main" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <TabButton
            key={key}
            name={name as keyof TabParams}
            selected={index === state.index}
            badge={badges[name] ?? 0}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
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
