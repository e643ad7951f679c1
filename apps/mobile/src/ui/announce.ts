import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Does for VoiceOver what a live region does elsewhere, since iOS has none. */
export function announce(text: string): void {
  if (Platform.OS !== 'ios') return;
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Announces the text when it appears, and whenever it changes. */
export function useAnnounced(text: string | undefined): void {
  useEffect(() => {
    if (text !== undefined) announce(text);
  }, [text]);
}
