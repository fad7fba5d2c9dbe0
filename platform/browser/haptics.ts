import type { HapticEffect, HapticsService } from '../../src/services/haptics';

const VIBRATION_PATTERNS_MS: Record<HapticEffect, number[]> = {
  selection: [5],
  impact: [10],
  success: [15, 60, 25],
  error: [40, 60, 40],
};

export const hapticsService: HapticsService = {
  playEffect(effect) {
    // Safari has no Vibration API, and Chrome refuses it before the first tap.
    if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) {
      navigator.vibrate(VIBRATION_PATTERNS_MS[effect]);
    }
  },
};
