import { formatScientific } from '@tawny/domain/expressions';
import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useSampledValue } from '../../../hooks/worlds/useSampledValue';
import { MAX_EXPONENT } from '../../../utils/journey/journeyScale';
import { LabeledSlider } from '../../LabeledSlider';

interface ScaleSliderProps {
  exponent: SharedValue<number>;
  onChange: (exponent: number) => void;
}

export function ScaleSlider({ exponent, onChange }: ScaleSliderProps): ReactNode {
  const value = useSampledValue(() => exponent.get());
  return (
    <LabeledSlider
      label="Scale"
      min={0}
      max={MAX_EXPONENT}
      step={0.01}
      value={value}
      valueText={`${formatScientific(Number((10 ** value).toPrecision(2)))} m`}
      onChange={onChange}
    />
  );
}
