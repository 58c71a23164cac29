import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read out words that have just appeared. iOS has no `aria-live` to do it. */
export function useAnnouncement(words: string | undefined): void {
  useEffect(() => {
    if (words === undefined || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
