import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { MinimisedWorkout } from '../components/workout/MinimisedWorkout';
import { CompeteScreen } from '../screens/compete/CompeteScreen';
import { CrewScreen } from '../screens/crew/CrewScreen';
import { LogScreen } from '../screens/log/LogScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { crashProof } from './crashProof';
import { TabBar } from './TabBar';
import type { TabParams } from './tabParams';

const Tab = createBottomTabNavigator<TabParams>();

const footer = (props: BottomTabBarProps) => (
  <>
    <MinimisedWorkout />
    <TabBar {...props} />
  </>
);

export function Tabs() {
  return (
    <Tab.Navigator tabBar={footer} screenOptions={{ headerShown: false }} screenLayout={crashProof}>
      <Tab.Screen name="Log" component={LogScreen} />
      <Tab.Screen name="Crew" getComponent={() => CrewScreen} />
      <Tab.Screen name="Compete" getComponent={() => CompeteScreen} />
      <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
      <Tab.Screen name="Profile" getComponent={() => ProfileScreen} />
    </Tab.Navigator>
  );
}
