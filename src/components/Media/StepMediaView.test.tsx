import { buildInteractiveFigure, buildTextStep } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { openLesson } from '../../testing/lessonActions';
import { moveSlider } from '../../testing/moveSlider';
import { pressControl } from '../../testing/renderApp';

const FIGURE = {
  kind: 'static',
  height: 100,
  svg: '<svg viewBox="0 0 320 100"><circle r="20" fill="blue"/></svg>',
  alt: 'A blue ball',
};
const FORMULA = {
  body: '<path d="M0 0h10"/>',
  viewBox: '0 0 10 10',
  widthEm: 4,
  heightEm: 1,
  glyphIds: [],
  alt: 'v equals d over t',
  symbols: [{ symbol: 'v', meaning: 'speed' }],
};

function openMediaStep(stepMedia) {
  return openLesson([buildTextStep({ mediaRef: 'example' })], { media: { example: stepMedia } });
}

describe('a figure', () => {
  it('is enlarged on tap', async () => {
    await openMediaStep({ figure: FIGURE });

    await pressControl('A blue ball');

    expect(screen.getByRole('img', { name: 'A blue ball' })).toBeOnTheScreen();
  });

  it('returns to the step when the enlarged view is closed', async () => {
    await openMediaStep({ figure: FIGURE });
    await pressControl('A blue ball');

    await pressControl('Close figure');

    expect(screen.queryByRole('img', { name: 'A blue ball' })).toBeNull();
  });

  it('updates its read-outs when a slider moves', async () => {
    await openMediaStep({ figure: buildInteractiveFigure() });

    await moveSlider('Radius', 50);

    expect(screen.getByLabelText('Diameter: 100 cm')).toBeOnTheScreen();
  });
});

describe('a formula', () => {
  it('has a spoken form and names its symbols', async () => {
    await openMediaStep({ formula: FORMULA });

    expect(screen.getByRole('img', { name: 'v equals d over t' })).toBeOnTheScreen();
    expect(screen.getByText('speed')).toBeOnTheScreen();
  });
});
