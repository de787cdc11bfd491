import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './hooks/useServices';
import type { Services } from './services/services';
import { DisplayProvider } from './shell/DisplayProvider';
import { SessionGate } from './shell/SessionGate';
import { fontAssets } from './theme/fontAssets';

export function App({ services }: { services: Services }) {
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <DisplayProvider>
              <SessionGate canDraw={fontsLoaded || fontError !== null} />
            </DisplayProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
      <StatusBar style="light" />
    </ServicesContext>
  );
}
