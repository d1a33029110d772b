// Speaks a message to a screen reader. In a browser this call does nothing, and live regions do the job.
import { AccessibilityInfo } from 'react-native';

export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}
