import { clampValue } from '@tawny/domain/math';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../theme';

/** The system font scale, for labels that the system does not scale: those in GL, SVG or tiles. */
export function useLabelScale(): number {
  return clampValue(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
