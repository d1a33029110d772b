// What the phone lets the thumb feel. A phone with no motor rejects, and scoring goes on.
import * as Haptics from 'expo-haptics';

export type Feel = 'key' | 'holeDone' | 'alert';

const EFFECTS: Record<Feel, () => Promise<void>> = {
  key: () => Haptics.selectionAsync(),
  holeDone: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  alert: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function feel(kind: Feel): void {
  EFFECTS[kind]().catch(() => undefined);
}
