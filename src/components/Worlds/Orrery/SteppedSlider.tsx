import type { ComponentProps, ReactNode } from 'react';

import { GlyphButton } from '../../GlyphButton';
import { LabeledSlider } from '../../LabeledSlider';
import { ControlRow } from '../ControlRow';

type SteppedSliderProps = Omit<ComponentProps<typeof LabeledSlider>, 'step'>;

/** An integer slider with buttons, for a range that has more values than a finger can resolve. */
export function SteppedSlider(sliderProps: SteppedSliderProps): ReactNode {
  const { label, min, max, value, onChange } = sliderProps;
  const unit = label.toLowerCase();
  return (
    <ControlRow
      buttons={
        <>
          <GlyphButton
            glyph="chevron-back"
            label={`Previous ${unit}`}
            isDisabled={value <= min}
            onPress={() => onChange(value - 1)}
          />
          <GlyphButton
            glyph="chevron-forward"
            label={`Next ${unit}`}
            isDisabled={value >= max}
            onPress={() => onChange(value + 1)}
          />
        </>
      }
    >
      <LabeledSlider {...sliderProps} step={1} />
    </ControlRow>
  );
}
