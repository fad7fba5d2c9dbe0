import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from '../../src/services/haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const hapticsService: HapticsService = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
