import type { HapticCue, Haptics } from '@rackmates/mobile/src/services/haptics/haptics';
import { createDevState } from '../devState';

/** A browser has no motor and no share sheet, so what the phone would have done is noted instead. */
export const feedback = createDevState<{ haptic: HapticCue | null; sharedText: string | null }>('feedback', {
  haptic: null,
  sharedText: null,
});

export const notedHaptics: Haptics = { play: (haptic) => feedback.change({ haptic }) };

export const noteSharedText = async (sharedText: string) => feedback.change({ sharedText });
