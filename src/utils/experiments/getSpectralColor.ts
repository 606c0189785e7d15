import { clampValue } from '@tawny/domain/math';

import type { Rgb } from '../../theme/labColors';

/** An approximate display colour for a wavelength of 400 to 700 nm. */
export function getSpectralColor(wavelengthNm: number): Rgb {
  const getRamp = (zeroNm: number, fullNm: number): number =>
    clampValue((wavelengthNm - zeroNm) / (fullNm - zeroNm), 0, 1);
  return [
    getRamp(520, 580) + 0.65 * getRamp(460, 400),
    getRamp(430, 500) * getRamp(650, 575),
    getRamp(520, 485),
  ];
}
