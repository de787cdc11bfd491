import { useSyncExternalStore } from 'react';
import type { DevState } from '../app/devState';

export const useDevState = <Value>(state: DevState<Value>): Value =>
  useSyncExternalStore(state.subscribe, state.get);
