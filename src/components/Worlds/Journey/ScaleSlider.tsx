import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useSampledValue } from '../../../hooks/useSampledValue';
import { formatLength, MAX_EXPONENT } from '../../../utils/journey/journeyScale';
import { LabelledSlider } from '../../LabelledSlider';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

interface ScaleSliderProps {
  exponent: SharedValue<number>;
  onChange: (exponent: number) => void;
}

export function ScaleSlider({ exponent, onChange }: ScaleSliderProps): ReactNode {
  const value = useSampledValue(() => exponent.get());
  const power = value
    .toFixed(0)
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  return (
    <LabelledSlider
      label="Scale"
      min={0}
      max={MAX_EXPONENT}
      step={0.01}
      value={value}
      valueText={`${formatLength(10 ** value)} ≈ 10${power} m`}
      onChange={onChange}
    />
  );
}
