import { DEFAULT_OWL_APPEARANCE } from '@tawny/domain/companion';
import { render, screen } from '@testing-library/react-native';
import LottieView from 'lottie-react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { OwlAnimation } from './OwlAnimation';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

function buildElement(props = {}) {
  return (
    <OwlAnimation appearance={DEFAULT_OWL_APPEARANCE} size={120} mood="idle" isPlaying {...props} />
  );
}

function queryHiddenElement(testId) {
  return screen.queryByTestId(testId, { includeHiddenElements: true });
}

function getSource() {
  return screen.UNSAFE_getByType(LottieView).props.source;
}

describe('OwlAnimation', () => {
  beforeEach(() => {
    jest.restoreAllMocks();
    jest.mocked(useReducedMotion).mockReturnValue(false);
  });

  it('hides the player from screen readers', () => {
    render(buildElement());

    expect(queryHiddenElement('owl-animation')).not.toBeNull();
    expect(screen.queryByTestId('owl-animation')).toBeNull();
  });

  it('renders the still picture under reduced motion', () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);

    render(buildElement());

    expect(queryHiddenElement('owl-picture')).not.toBeNull();
    expect(queryHiddenElement('owl-animation')).toBeNull();
  });

  it('keeps the source when an equal appearance is passed', () => {
    render(buildElement());
    const initialSource = getSource();

    screen.rerender(buildElement({ appearance: { ...DEFAULT_OWL_APPEARANCE } }));

    expect(getSource()).toBe(initialSource);
  });

  it.each([
    ['mood', { mood: 'celebrating' }],
    ['hat', { appearance: { ...DEFAULT_OWL_APPEARANCE, hat: 'hat-party' } }],
  ])('replaces the source when the %s changes', (_name, props) => {
    render(buildElement());
    const initialSource = getSource();

    screen.rerender(buildElement(props));

    expect(getSource().layers).not.toEqual(initialSource.layers);
  });

  it.each([
    ['pause', false],
    ['resume', true],
  ] as const)('calls %s when isPlaying becomes %s', (methodName, isPlaying) => {
    render(buildElement({ isPlaying: !isPlaying }));
    const playerMethod = jest.spyOn(screen.UNSAFE_getByType(LottieView).instance, methodName);

    screen.rerender(buildElement({ isPlaying }));

    expect(playerMethod).toHaveBeenCalledTimes(1);
  });
});
