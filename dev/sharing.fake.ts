import type { View } from 'react-native';

import type { Sharing } from '../src/services/AppServices';

interface FakeSharing extends Sharing {
  sharedViews: View[];
}

export function createFakeSharing(): FakeSharing {
  const sharedViews: View[] = [];
  return {
    sharedViews,
    shareView: async (view) => {
      sharedViews.push(view);
    },
  };
}
