import { DEFAULT_OWL_APPEARANCE } from '@tawny/domain/companion';
import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';

import { OwlPicture } from './OwlPicture';

function getPicture() {
  return screen.getByTestId('owl-picture', { includeHiddenElements: true });
}

describe('OwlPicture', () => {
  it('renders a square of the given size', () => {
    render(<OwlPicture appearance={DEFAULT_OWL_APPEARANCE} size={64} />);

    expect(getPicture()).toHaveStyle({ width: 64, height: 64 });
  });

  it('is hidden from screen readers', () => {
    render(<OwlPicture appearance={DEFAULT_OWL_APPEARANCE} size={64} />);

    expect(isHiddenFromAccessibility(getPicture())).toBe(true);
  });
});
