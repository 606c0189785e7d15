import { type FigureSlider, type SliderValues, snapSliderValue } from '@tawny/domain/figures';

const MAX_EXHAUSTIVE_STATE_COUNT = 250;

function listValues(slider: FigureSlider): number[] {
  const length = Math.round((slider.max - slider.min) / slider.step) + 1;
  return Array.from({ length }, (_, index) =>
    snapSliderValue(slider, slider.min + index * slider.step),
  );
}

/** The values at which a denominator or a root is most likely to fail. */
function listCriticalValues(slider: FigureSlider): number[] {
  return [slider.min, slider.max, slider.initialValue, snapSliderValue(slider, 0)];
}

type SelectValues = (slider: FigureSlider) => number[];

/** Returns every combination of the sliders' selected values. */
export function combineSliders(
  sliders: FigureSlider[],
  selectValues: SelectValues,
): SliderValues[] {
  return sliders.reduce<SliderValues[]>(
    (states, slider) =>
      states.flatMap((state) =>
        selectValues(slider).map((value) => ({ ...state, [slider.name]: value })),
      ),
    [{}],
  );
}

/** Returns the initial state, then varies one slider at a time. */
function sweepSliders(sliders: FigureSlider[], selectValues: SelectValues): SliderValues[] {
  const initialState = Object.fromEntries(
    sliders.map(({ name, initialValue }) => [name, initialValue]),
  );
  return [
    initialState,
    ...sliders.flatMap((slider) =>
      selectValues(slider).map((value) => ({ ...initialState, [slider.name]: value })),
    ),
  ];
}

/** Returns a suffix for messages, such as " (at a = 1, b = 2)"; empty without sliders. */
export function describeState(state: SliderValues): string {
  const assignments = Object.entries(state).map(([name, value]) => `${name} = ${value}`);
  return assignments.length > 0 ? ` (at ${assignments.join(', ')})` : '';
}

function removeDuplicates(states: SliderValues[]): SliderValues[] {
  return [...new Map(states.map((state) => [describeState(state), state])).values()];
}

/** The states in which a learner leaves a figure: the initial one, each end and each named stage. */
export function listKeyStates(sliders: FigureSlider[]): SliderValues[] {
  return removeDuplicates(
    sweepSliders(sliders, (slider) =>
      slider.valueLabels ? listValues(slider) : [slider.min, slider.max],
    ),
  );
}

/** The key states, and every combination of the sliders' critical values. */
export function listExtremeStates(sliders: FigureSlider[]): SliderValues[] {
  return removeDuplicates([
    ...listKeyStates(sliders),
    ...combineSliders(sliders, listCriticalValues),
  ]);
}

/** Every state if there are few; otherwise the extreme states and every value of each slider. */
export function listLintStates(sliders: FigureSlider[]): SliderValues[] {
  const stateCount = sliders.reduce((count, slider) => count * listValues(slider).length, 1);
  const listStates = stateCount <= MAX_EXHAUSTIVE_STATE_COUNT ? combineSliders : sweepSliders;
  return removeDuplicates([...listExtremeStates(sliders), ...listStates(sliders, listValues)]);
}
