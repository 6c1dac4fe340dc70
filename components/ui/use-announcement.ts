import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads message to a screen reader whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
