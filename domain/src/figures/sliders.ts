import type { FigureModel, FigureSlider } from './figureSchema';
import { attachUnit, evaluateExpression, formatExact, type Scope } from '../expressions';
import { clampValue } from '../math';

/** Slider value by slider name. */
export type SliderValues = Record<string, number>;

/** A variable and not a parser constant, so that a figure can redefine `e`. */
export const BASE_SCOPE: Scope = { e: Math.E };

/** Native sliders report single-precision values, such as 0.30000001 for 0.3. */
export function snapSliderValue(
  { min, max, step }: Pick<FigureSlider, 'min' | 'max' | 'step'>,
  value: number,
): number {
  const snappedValue = min + Math.round((value - min) / step) * step;
  return clampValue(Number(snappedValue.toFixed(9)), min, max);
}

export function formatSliderValue(slider: FigureSlider, value: number): string {
  const snappedValue = snapSliderValue(slider, value);
  return slider.valueLabels?.[snappedValue] ?? attachUnit(formatExact(snappedValue), slider.unit);
}

/** A slider that `values` omits has its initial value. */
export function createScope({ sliders, variables }: FigureModel, values: SliderValues): Scope {
  const scope = { ...BASE_SCOPE };
  for (const slider of sliders) {
    scope[slider.name] = snapSliderValue(slider, values[slider.name] ?? slider.initialValue);
  }
  for (const { name, expression } of variables) {
    scope[name] = evaluateExpression(expression, scope);
  }
  return scope;
}
