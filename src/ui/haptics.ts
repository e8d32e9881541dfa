import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { CheckStatus } from '../engine/checks/issue';

const FEEDBACK_TYPES: Record<CheckStatus, NotificationFeedbackType> = {
  pass: NotificationFeedbackType.Success,
  warn: NotificationFeedbackType.Warning,
  fail: NotificationFeedbackType.Error,
};

export function playSnapHaptic(): void {
  void selectionAsync();
}

/** Signals a check result, or with 'fail' a rejected move. */
export function playResultHaptic(status: CheckStatus): void {
  void notificationAsync(FEEDBACK_TYPES[status]);
}
