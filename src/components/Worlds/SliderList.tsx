import type { ReactNode } from 'react';

import type { SliderState } from './useSliderValues';
import { SliderRow } from '../Media/SliderRow';

export function SliderList({ sliders, values, setValue }: SliderState): ReactNode {
  return sliders.map((slider) => (
    <SliderRow
      key={slider.name}
      slider={slider}
      value={values[slider.name] ?? slider.initialValue}
      onChange={(value) => setValue(slider, value)}
    />
  ));
}
