import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTabScreen } from './useIsTabScreen';
import { FLOATING_BUTTON_SIZE, SPACE } from '../../theme';

/** The padding that lets the end of a scroll view clear whatever overlaps the screen's bottom edge. */
export function useScrollBottomPadding(): number {
  const buttonHeight = useIsTabScreen() ? FLOATING_BUTTON_SIZE : 0;
  return useSafeAreaInsets().bottom + buttonHeight + SPACE.xl;
}
