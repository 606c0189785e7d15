import { snapSliderValue } from '@tawny/domain/figures';
import type { FigureSlider, SliderValues } from '@tawny/domain/figures';
import { clampValue } from '@tawny/domain/math';
import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { StagePoint } from '../../utils/worlds/stage';

/** A drag of this many points covers a slider's range. */
const DRAG_RANGE = 280;

export interface SliderState {
  sliders: FigureSlider[];
  /** Keeps its identity until a slider moves by a whole step. */
  values: SliderValues;
  setValue: (slider: FigureSlider, value: number) => void;
  /** A drag to the right raises the first slider, and a drag upwards the second. */
  dragValues: (change: StagePoint) => void;
}

/** Positions are kept per slider, so they survive a switch to other `sliders` and back. */
export function useSliderValues(sliders: FigureSlider[]): SliderState {
  const [store] = useState(() => createStore(() => new Map<FigureSlider, number>()));
  const values = useStore(
    store,
    useShallow((positions) =>
      Object.fromEntries(
        sliders.map((slider) => [
          slider.name,
          snapSliderValue(slider, positions.get(slider) ?? slider.initialValue),
        ]),
      ),
    ),
  );

  function setValue(slider: FigureSlider, value: number): void {
    store.setState((positions) => new Map(positions).set(slider, value), true);
  }

  function dragValues({ x, y }: StagePoint): void {
    sliders.slice(0, 2).forEach((slider, index) => {
      const { min, max, initialValue } = slider;
      const change = ((index === 0 ? x : -y) * (max - min)) / DRAG_RANGE;
      setValue(
        slider,
        clampValue((store.getState().get(slider) ?? initialValue) + change, min, max),
      );
    });
  }

  return { sliders, values, setValue, dragValues };
}
