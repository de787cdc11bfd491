import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticCue, Haptics } from './haptics';

const CUES: Record<HapticCue, () => Promise<void>> = {
  key: () => selectionAsync(),
  set: () => impactAsync(ImpactFeedbackStyle.Medium),
  record: () => notificationAsync(NotificationFeedbackType.Success),
  restOver: () => notificationAsync(NotificationFeedbackType.Warning),
  cheer: () => impactAsync(ImpactFeedbackStyle.Heavy),
  refusal: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceHaptics: Haptics = {
  // A device with no motor rejects, and there is nothing to do about it.
  play: (cue) => void CUES[cue]().catch(() => undefined),
};
