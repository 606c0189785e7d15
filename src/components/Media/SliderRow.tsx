import { formatSliderValue } from '@tawny/domain/figures';
import type { FigureSlider } from '@tawny/domain/figures';
import type { ReactNode } from 'react';

import { LabeledSlider } from '../LabeledSlider';

interface SliderRowProps {
  slider: FigureSlider;
  value: number;
  onChange: (value: number) => void;
}

export function SliderRow({ slider, value, onChange }: SliderRowProps): ReactNode {
  const valueText = formatSliderValue(slider, value);
  return <LabeledSlider {...slider} value={value} valueText={valueText} onChange={onChange} />;
}
