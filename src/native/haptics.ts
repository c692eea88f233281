import { type HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticEffect, Haptics } from '@/services/device';

const FEEDBACK_TYPES: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  tick: 'impactLight',
  impact: 'impactHeavy',
  success: 'notificationSuccess',
};

export const haptics: Haptics = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
