import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';

import { LabeledSlider } from './LabeledSlider';
import { moveSlider } from '../testing/moveSlider';

async function renderSlider(value) {
  const onChange = jest.fn();
  await renderAsync(
    <LabeledSlider
      label="Mass"
      min={0}
      max={1}
      step={0.1}
      value={value}
      valueText={`${value} kg`}
      onChange={onChange}
    />,
  );
  return onChange;
}

describe('LabeledSlider', () => {
  it('rounds a 32-bit float to its step', async () => {
    const onChange = await renderSlider(0.2);

    await moveSlider('Mass', Math.fround(0.7));

    expect(onChange).toHaveBeenCalledWith(0.7);
  });

  it.each([
    ['increment', 0.2, 0.3],
    ['decrement', 0.2, 0.1],
    ['increment', 1, 1],
  ])(
    'handles the screen reader action %s at %d by selecting %d',
    async (actionName, value, expected) => {
      const onChange = await renderSlider(value);
      const slider = screen.getByRole('adjustable', { name: 'Mass' });

      await fireEventAsync(slider, 'accessibilityAction', { nativeEvent: { actionName } });

      expect(onChange).toHaveBeenCalledWith(expected);
    },
  );
});
