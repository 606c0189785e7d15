import { describe, expect, it } from 'vitest';

import { buildFigureSlider } from '../testing';
import { formatSliderValue } from './sliders';

describe('formatSliderValue', () => {
  it.each([
    [0.30000001, '0.3 cm'],
    [1, '1 cm'],
  ])('formats %d without rounding error or trailing zeros', (value, expected) => {
    const slider = buildFigureSlider({ min: 0, max: 2, step: 0.1 });

    expect(formatSliderValue(slider, value)).toBe(expected);
  });

  it('returns the label of the nearest stage', () => {
    const slider = buildFigureSlider({ min: 0, max: 1, step: 1, valueLabels: ['Egg', 'Hen'] });

    expect(formatSliderValue(slider, 0.9999)).toBe('Hen');
  });
});
