import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Speaks text when it appears. Android and browsers do so for a live region; iOS has none. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
