import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver or TalkBack read `message`. Browsers ignore this call and
 * announce elements whose role is "alert" or "status".
 */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, each announcement interrupts the previous one.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Announces `message` whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      announceMessage(message);
    }
  }, [message]);
}
