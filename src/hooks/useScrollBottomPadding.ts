import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../theme';

/** The padding that lets the end of a scroll view clear whatever overlaps the screen's bottom edge. */
export function useScrollBottomPadding(): number {
  return useSafeAreaInsets().bottom + SPACE.xl;
}
