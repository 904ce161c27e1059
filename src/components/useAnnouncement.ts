import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A phone's screen reader doesn't speak text merely because it appeared. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
