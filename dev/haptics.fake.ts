import type { Haptics } from '../src/services/AppServices';

interface FakeHaptics extends Haptics {
  successCount: number;
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    successCount: 0,
    notifySuccess: () => {
      haptics.successCount += 1;
    },
  };
  return haptics;
}
