import { useWindowDimensions } from 'react-native';

import { useLayout } from '../../context/LayoutContext';
import { MAX_READING_WIDTH } from '../../theme';

/** False while a side panel leaves the screen less than a reading column. */
export function useIsPortraitTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return useLayout().contentWidth >= MAX_READING_WIDTH && height > width;
}
