import type { LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { crashProof } from './crashProof';
import { stackScreens, type RootParams } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator();
const entries = Object.entries(stackScreens);

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['rackmates://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Log: '', Crew: 'crew', Compete: 'compete', Progress: 'progress', Profile: 'profile' },
      },
      ...Object.fromEntries(entries.map(([name, { path }]) => [name, path])),
    },
  },
};

export function MainStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={crashProof}>
      <Stack.Screen name="Tabs" component={Tabs} />
      {entries.map(([name, { screen, options }]) => (
        // Each area's table has already checked its screens against their params.
        <Stack.Screen key={name} name={name} getComponent={screen as () => ComponentType} options={options} />
      ))}
    </Stack.Navigator>
  );
}
