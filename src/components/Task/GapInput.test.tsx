import { buildGapTask } from '@tawny/domain/testing';
import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  checkOption,
  checkTypedAnswer,
  CORRECT_HEADLINE_PATTERN,
  getAnswerField,
  openTask,
  typeAnswer,
} from '../../testing/lessonActions';
import { pressControl } from '../../testing/renderApp';

describe('a typed gap task', () => {
  it('shows the typed text literally in the sentence', async () => {
    await openTask(buildGapTask());

    await typeAnswer('*sap*');

    expect(screen.getByText(/Leaves are green because of\s+\*sap\*/)).toBeOnTheScreen();
  });

  it.each([
    ['450', 'decimal'],
    ['0.75', 'decimal'],
    ['-5', 'text'],
    ['CO2', 'text'],
  ])('for the answer "%s" opens the %s keyboard', async (answer, expected) => {
    await openTask(buildGapTask({ answer }));

    expect(getAnswerField()).toHaveProp('inputMode', expected);
  });

  it('accepts a curly apostrophe, another case and extra spaces', async () => {
    await openTask(buildGapTask({ answer: "Ohm's law" }));

    await checkTypedAnswer(' OHM’S  Law ');

    expect(screen.getByRole('heading', { name: CORRECT_HEADLINE_PATTERN })).toBeOnTheScreen();
  });

  it.each([
    [false, CORRECT_HEADLINE_PATTERN],
    [true, 'Not quite.'],
  ])(
    'with testsAccents %s, a missing accent gives "%s" and the spelling',
    async (testsAccents, expected) => {
      await openTask(buildGapTask({ answer: 'año', testsAccents }));

      await checkTypedAnswer('ano');

      expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
      expect(screen.getByText('año')).toBeOnTheScreen();
    },
  );

  it('asks for an answer when the input is blank', async () => {
    await openTask(buildGapTask());

    await checkTypedAnswer('  ');

    expect(screen.getByRole('alert')).toHaveTextContent('Type your answer first.');
  });

  it('is checked by the return key', async () => {
    await openTask(buildGapTask());
    await typeAnswer('chlorophyll');

    await fireEventAsync(getAnswerField(), 'submitEditing');

    expect(screen.getByRole('heading', { name: CORRECT_HEADLINE_PATTERN })).toBeOnTheScreen();
  });
});

describe('a gap task with a word bank', () => {
  beforeEach(() => openTask(buildGapTask({ options: ['chlorophyll', 'cellulose'] })));

  it('shows the selected word in the sentence', async () => {
    await pressControl('cellulose', 'radio');

    expect(
      screen.getByRole('heading', { name: 'Leaves are green because of cellulose.' }),
    ).toBeOnTheScreen();
  });

  it('empties the gap when the selected word is tapped again', async () => {
    await pressControl('cellulose', 'radio');

    await pressControl('cellulose', 'radio');

    expect(
      screen.getByRole('heading', { name: 'Leaves are green because of blank.' }),
    ).toBeOnTheScreen();
  });

  it('marks the selected and the correct word after the check', async () => {
    await checkOption('cellulose');

    expect(screen.getByRole('radio', { name: 'cellulose, incorrect' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'chlorophyll, correct' })).toBeOnTheScreen();
  });
});
