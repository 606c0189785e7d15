import { useWindowDimensions } from 'react-native';

import { useLayout } from '../../context/LayoutContext';
import { SPACE } from '../../theme';

export const COLUMN_GAP = SPACE.md;

/** How many columns fit across a screen. `minColumnWidth` grows with the system text size. */
export function useColumnCount(minColumnWidth: number, maxColumnCount: number): number {
  const { contentWidth } = useLayout();
  const { fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(
    (contentWidth - 2 * SPACE.lg + COLUMN_GAP) / (minColumnWidth * fontScale + COLUMN_GAP),
  );
  return Math.max(1, Math.min(fittingCount, maxColumnCount));
}
