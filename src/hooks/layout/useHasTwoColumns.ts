import { useWindowDimensions } from 'react-native';

import { useLayout } from '../../context/LayoutContext';

/** At the default text size. */
const MIN_TWO_COLUMN_WIDTH = 880;

/** True when the screen fits two columns that are each wider than a phone. */
export function useHasTwoColumns(): boolean {
  const { fontScale } = useWindowDimensions();
  return useLayout().contentWidth >= MIN_TWO_COLUMN_WIDTH * Math.max(1, fontScale);
}
