import type { KeepAwake } from '@rackmates/mobile/src/services/keepAwake/keepAwake';
import { createDevState } from '../devState';

export const screenLock = createDevState('keepAwake', { held: false });

export const browserKeepAwake: KeepAwake = {
  hold() {
    screenLock.change({ held: true });
    return () => screenLock.change({ held: false });
  },
};
