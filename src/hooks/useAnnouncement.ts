import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces each new `text` to VoiceOver and TalkBack. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
