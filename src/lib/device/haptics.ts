import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { HapticsService } from '@/types/services';

export const haptics: HapticsService = {
  tick() {
    // Rejects on devices without a vibration motor.
    impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
  },
};
