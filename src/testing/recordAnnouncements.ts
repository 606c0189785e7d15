import { AccessibilityInfo } from 'react-native';

import { advanceTime } from './advanceTime';

/** React renders only between the steps, and a sampled read-out needs several renders. */
async function settleScreen() {
  for (let stepIndex = 0; stepIndex < 8; stepIndex += 1) {
    await advanceTime(250);
  }
}

/** Returns what screen readers are told between the start of `action` and the screen settling. */
export async function recordAnnouncements(action) {
  await settleScreen();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await action();
  await settleScreen();
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}
