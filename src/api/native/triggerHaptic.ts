import { type HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticKind } from '../../types/services';

const FEEDBACK_TYPES: Record<HapticKind, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
};

export function triggerHaptic(kind: HapticKind): void {
  trigger(FEEDBACK_TYPES[kind]);
}
