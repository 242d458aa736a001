import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Joins the non-empty, non-zero `parts` into one label, such as "Chats, 3". */
export function joinAccessibilityLabel(...parts: (string | number | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Has the screen reader speak `message` when it changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
