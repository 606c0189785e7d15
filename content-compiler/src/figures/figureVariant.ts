import { type FigureSlider, type SliderValues, snapSliderValue } from '@tawny/domain/figures';
import { z } from 'zod';

import type { FigureSource } from './figureSourceSchema';
import { type FigureLayout, numberSchema, textSchema } from './toolkit';
import { convertQuotes } from '../sources/prose';
import { SourceError } from '../sources/SourceError';

/** Reuses the figure of the step `from` with other texts or initial slider values. */
export const figureVariantSchema = z.strictObject({
  from: textSchema,
  alt: textSchema.transform(convertQuotes).optional(),
  caption: textSchema.transform(convertQuotes).optional(),
  values: z.record(z.string(), numberSchema).default({}),
});

function setInitialValue(slider: FigureSlider, value = slider.initialValue): FigureSlider {
  const { name, min, max } = slider;
  if (value < min || value > max) {
    throw new SourceError(`values.${name}: expected ${min} to ${max}, received ${value}`);
  }
  return { ...slider, initialValue: snapSliderValue(slider, value) };
}

function setInitialValues({ model, ...layout }: FigureLayout, values: SliderValues): FigureLayout {
  const sliders =
    model?.sliders.map((slider) => setInitialValue(slider, values[slider.name])) ?? [];
  const unknownName = Object.keys(values).find((key) => !sliders.some(({ name }) => name === key));
  if (unknownName) {
    throw new SourceError(`values: expected the name of a slider, received "${unknownName}"`);
  }
  return { ...layout, model: model && { ...model, sliders } };
}

export function applyFigureVariant(
  source: FigureSource,
  { alt = source.alt, caption = source.caption, values }: z.infer<typeof figureVariantSchema>,
): FigureSource {
  return {
    ...source,
    alt,
    caption,
    renderLayout: async () => setInitialValues(await source.renderLayout(), values),
  };
}
