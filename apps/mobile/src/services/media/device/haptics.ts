import * as Haptics from 'expo-haptics';

import type { HapticEffect } from '../media-services';

const EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  limit: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: HapticEffect): void {
  void EFFECTS[effect]();
}
