import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createSignal, type Signal } from './signal';

export function watchConnection(): Signal {
  const online = createSignal(true);
  const update = (state: NetworkState) => online.set(state.isConnected !== false);
  addNetworkStateListener(update);
  const check = () => void getNetworkStateAsync().then(update);
  // Changes while the app sleeps are not always reported.
  AppState.addEventListener('change', (state) => state === 'active' && check());
  check();
  return online;
}

export function watchForeground(): Signal {
  // iOS is "inactive" behind its own prompts and the control centre, where the app is still in sight.
  const foreground = createSignal(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => foreground.set(state !== 'background'));
  return foreground;
}
