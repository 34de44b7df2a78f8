import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `text` once, when the caller mounts. Only Android implements `aria-live`. */
export function useVoiceOverAnnouncement(text: string): void {
  const [initialText] = useState(text);
  useEffect(() => {
    if (Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(initialText, { queue: true });
    }
  }, [initialText]);
}
