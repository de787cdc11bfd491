import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from './keepAwake';

const TAG = 'live-workout';

export const deviceKeepAwake: KeepAwake = {
  // Android rejects while it has no activity, and then there is no screen to keep on.
  hold() {
    void activateKeepAwakeAsync(TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(TAG).catch(() => undefined);
  },
};
