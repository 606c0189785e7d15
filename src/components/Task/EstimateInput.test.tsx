import { buildEstimateTask } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import {
  checkTypedAnswer,
  CORRECT_HEADLINE_PATTERN,
  getAnswerField,
  openTask,
  typeAnswer,
} from '../../testing/lessonActions';
import { pressControl } from '../../testing/renderApp';

const WITHIN_TOLERANCE = 'Close enough!';
const TOO_HIGH = 'Not quite. That’s too high.';

describe('an estimate task', () => {
  it.each([
    ['109', WITHIN_TOLERANCE],
    ['111', TOO_HIGH],
  ])(
    'acceptance check 3: with truth 100 and tolerance 0.1, %s gives "%s"',
    async (text, expected) => {
      await openTask(buildEstimateTask({ answer: 100, tolerance: 0.1 }));

      await checkTypedAnswer(text);

      expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
      expect(screen.getByText('100 m')).toBeOnTheScreen();
    },
  );

  it.each([
    [2.5, 'de-DE', '2,5', CORRECT_HEADLINE_PATTERN],
    [42, 'en-US', '42,000', TOO_HIGH],
    [42_000, 'en-US', '42,000', CORRECT_HEADLINE_PATTERN],
    [3e8, 'en-GB', '300 000 000', CORRECT_HEADLINE_PATTERN],
    [100, 'en-GB', '50', 'Not quite. That’s too low.'],
  ])('with truth %d in %s, %s gives "%s"', async (answer, languageTag, text, expected) => {
    await openTask(buildEstimateTask({ answer }), {
      locale: { getLanguageTag: () => languageTag },
    });

    await checkTypedAnswer(text);

    expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
  });

  it.each([
    ['', /Type a number first/],
    ['abc', /isn’t a number/],
    ['3e', /power of ten is missing/],
    ['1,2,3', /commas or points/],
    ['5 km', /just the number, in m/],
  ])('names the cause of the invalid input "%s"', async (text, expected) => {
    await openTask(buildEstimateTask());

    await checkTypedAnswer(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it('uses no attempt for invalid input', async () => {
    await openTask(buildEstimateTask());
    await checkTypedAnswer('abc');

    await checkTypedAnswer('100');
    await pressControl('Continue');

    expect(screen.getByRole('heading', { name: 'Lesson done' })).toBeOnTheScreen();
  });

  it('clears the error when the input changes', async () => {
    await openTask(buildEstimateTask());
    await checkTypedAnswer('3e');

    await typeAnswer('3e2');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('enters a negative number with the sign key', async () => {
    await openTask(buildEstimateTask({ answer: -273 }));
    await typeAnswer('273');

    await pressControl('Change sign');
    await pressControl('Check');

    expect(screen.getByRole('heading', { name: CORRECT_HEADLINE_PATTERN })).toBeOnTheScreen();
  });

  it('enters an exponent with the power of ten key', async () => {
    await openTask(buildEstimateTask({ answer: 3e8 }));
    await typeAnswer('3');

    await pressControl('Times ten to the power of');
    await checkTypedAnswer(`${getAnswerField().props.value}8`);

    expect(screen.getByRole('heading', { name: CORRECT_HEADLINE_PATTERN })).toBeOnTheScreen();
  });
});
