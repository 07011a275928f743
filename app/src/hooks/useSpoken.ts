import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say a message as it appears: on a phone the alert role alone is silent. */
export function useSpoken(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
