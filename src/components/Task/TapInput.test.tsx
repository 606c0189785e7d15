import { buildTapTask } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { checkOption, CORRECT_HEADLINE_PATTERN, openTask } from '../../testing/lessonActions';
import { pressControl } from '../../testing/renderApp';

describe('a tap task', () => {
  it('cannot be checked without a selection', async () => {
    await openTask(buildTapTask());

    expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
  });

  it('grades the option that was selected last', async () => {
    await openTask(buildTapTask());
    await pressControl('Mars', 'radio');

    await checkOption('Jupiter');

    expect(screen.getByRole('heading', { name: CORRECT_HEADLINE_PATTERN })).toBeOnTheScreen();
  });

  it('addresses only the misconception of the selected option', async () => {
    await openTask(buildTapTask());

    await checkOption('Saturn');

    expect(screen.getByText('Its rings only make it look wider.')).toBeOnTheScreen();
    expect(screen.queryByText('It is smaller than Earth.')).toBeNull();
  });

  it('shows the correct option and the explanation after an incorrect answer', async () => {
    await openTask(buildTapTask());

    await checkOption('Saturn');

    expect(screen.getByRole('radio', { name: 'Jupiter, correct' })).toBeOnTheScreen();
    expect(screen.getByText('The definition decides it.')).toBeOnTheScreen();
  });

  it.each([
    { option: 'Jupiter', haptics: true, expectedCount: 1 },
    { option: 'Saturn', haptics: true, expectedCount: 0 },
    { option: 'Jupiter', haptics: false, expectedCount: 0 },
  ])(
    'gives $expectedCount haptic signals for $option with haptics set to $haptics',
    async ({ option, haptics, expectedCount }) => {
      const services = await openTask(buildTapTask(), { stores: { settings: { haptics } } });

      await checkOption(option);

      expect(services.haptics.successCount).toBe(expectedCount);
    },
  );
});
