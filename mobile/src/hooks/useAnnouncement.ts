import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` through VoiceOver or TalkBack, which do not treat role="alert" as a live region. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
