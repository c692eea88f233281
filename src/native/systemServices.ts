import { Linking } from 'react-native';
import { trigger, type HapticFeedbackTypes } from 'react-native-haptic-feedback';

import type { Clock, HapticEffect, Haptics, LogError, SystemSettings } from '@/services/device';

const FEEDBACK_TYPES: Record<HapticEffect, keyof typeof HapticFeedbackTypes> = {
  tick: 'impactLight',
  impact: 'impactHeavy',
  success: 'notificationSuccess',
};

export const clock: Clock = { getNowUtc: () => Date.now() };

// A release build forwards the console to logcat and os_log.
export const logError: LogError = (message, error) => console.error(message, error);

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};

export const haptics: Haptics = {
  playEffect: effect => trigger(FEEDBACK_TYPES[effect]),
};
