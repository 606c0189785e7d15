import { BRAND } from '../../theme';
import type { Palette } from '../../theme';
import type { CheckedAnswer } from '../../utils/lesson/lessonSession';

export interface OptionColors {
  backgroundColor: string;
  borderColor: string;
  color: string;
}

export function getOptionColors(
  colors: Palette,
  status: CheckedAnswer['status'] | undefined,
  isSelected = false,
): OptionColors {
  if (status) {
    return {
      backgroundColor: colors[`${status}Soft`],
      borderColor: colors[`${status}Border`],
      color: colors[status],
    };
  }
  return isSelected
    ? { backgroundColor: colors.brandSoft, borderColor: BRAND.fill, color: colors.brand }
    : { backgroundColor: colors.card, borderColor: colors.track, color: colors.text };
}
