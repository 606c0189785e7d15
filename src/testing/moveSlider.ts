import { fireEventAsync, screen, within } from '@testing-library/react-native';

export function moveSlider(label, value) {
  const container = within(screen.getByRole('adjustable', { name: label }));
  const slider = container.getByTestId('native-slider', { includeHiddenElements: true });
  return fireEventAsync(slider, 'valueChange', value);
}
