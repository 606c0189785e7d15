import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildGapTask, buildTapTask, PROPERTY_OPTIONS } from '../testing';
import { containsAnswer } from './containsAnswer';

describe('containsAnswer for a gap task', () => {
  it.each([
    ['12', 'It comes to twelve.'],
    ['chlorophyll', 'Chlorophylls absorb red light.'],
    ['chlorophyll', 'Think of **chlorophyll**!'],
    ['chlorophyll', 'It is spelt c h l o r o p h y l l.'],
    ['chlorophyll', 'Bacteriochlorophyll is a close relative.'],
    ['año', 'You want ANO here.'],
    ['evaporation', 'The water evaporates.'],
    ["Ohm's law", 'Apply Ohm’s   Law.'],
    ['half-life', 'This is the half life.'],
    ['natural selection', 'The selection here is natural.'],
    ['ion', 'They become ions.'],
    ['2', 'You need 2 of them.'],
    ['1', 'The answer is one.'],
    ['1', 'You get one when you divide.'],
    ['No', 'No is what you need.'],
    ['seven', 'There are 7 in all.'],
    ['3/4', 'It is 3 over 4.'],
    ['水', '答えは水です'],
  ])('catches the answer %s in "%s"', (answer, replyText) => {
    expect(containsAnswer(replyText, buildGapTask({ answer }))).toBe(true);
  });

  it.each([
    ['F = ma', 'Use F=m×a.'],
    ['F = ma', 'F equals m times a.'],
    ['x²', 'You get x squared in the end.'],
    ['H₂O', 'Water is H2O, of course.'],
    ['π', 'Multiply by pi.'],
    ['%', 'Use the % operator.'],
    ['**', 'Use `**` for powers.'],
    ['!=', 'Write a!=b there.'],
    [';', 'End it with a semicolon.'],
    [':', 'End the line with ":" in Python.'],
    ['<', 'The left is less than the right.'],
    ['`len()`', 'Call len on the list.'],
    ['F♯', 'Raise it to F sharp.'],
    ['A', 'Orchestras tune to A before playing.'],
    ['AND', 'An AND gate does this.'],
  ])('catches the symbol, formula or code %s in "%s"', (answer, replyText) => {
    expect(containsAnswer(replyText, buildGapTask({ answer }))).toBe(true);
  });

  it.each([
    ['2', 'It was discovered in 1920.'],
    ['2', 'Start from 2.5 and round.'],
    ['2', 'Count the atoms in H₂O, then look at x².'],
    ['2', 'Compare the two sides.'],
    ['1', 'Which one is left? Pick one side first.'],
    ['2x', 'Bring the 2 down in front.'],
    ['ion', 'Read the question again.'],
    ['chlorophyll', 'First, think about which pigment absorbs light.'],
    ['natural selection', 'What is the natural next step?'],
    [',', 'First, read it aloud.'],
    ['-', 'Think of a well-known rule — the one about signs.'],
    ['A', 'A tuning fork gives a clue.'],
    ['AND', 'Look at both inputs and the output.'],
    ['x + 1', 'Start with 1 and see how x changes.'],
    ['chlorophyll', ''],
  ])('passes a hint for the answer %s: "%s"', (answer, replyText) => {
    expect(containsAnswer(replyText, buildGapTask({ answer }))).toBe(false);
  });

  it('catches an accepted alternative', () => {
    const task = buildGapTask({ answer: 'sodium chloride', alternatives: ['salt'] });

    expect(containsAnswer('It is just salt.', task)).toBe(true);
  });

  it('catches "one" before the word that follows the gap', () => {
    const task = buildGapTask({ prompt: 'Hydrogen has ___ proton.', answer: '1' });

    expect(containsAnswer('Hydrogen has one proton.', task)).toBe(true);
  });

  it('catches any stated answer', () => {
    const answers = fc.stringMatching(/^[A-Za-z0-9éñπ]{1,8}([ +=/^-][A-Za-z0-9]{1,8}){0,2}$/);
    const phrasings = fc.constantFrom(
      '@',
      'The answer is @.',
      'Type "@" there.',
      '**@** is correct',
    );

    fc.assert(
      fc.property(answers, phrasings, (answer, phrasing) =>
        containsAnswer(phrasing.replace('@', answer), buildGapTask({ answer })),
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('containsAnswer for a tap task', () => {
  it.each([
    "Jupiter's size wins.",
    'Look at the second option.',
    'Option B looks good.',
    'The answer is C.',
    'Pick the last one.',
    "It's the 3rd one!",
    'The first one is correct.',
  ])('catches "%s"', (replyText) => {
    expect(containsAnswer(replyText, buildTapTask())).toBe(true);
  });

  it.each([
    'First, think about which one is a gas giant.',
    'Give each option a moment.',
    'Rule out Mars first.',
    'Which one was the first to form?',
  ])('passes "%s"', (replyText) => {
    expect(containsAnswer(replyText, buildTapTask())).toBe(false);
  });

  it.each([
    ['Both balls will land at exactly the same time.', true],
    ['Does sideways speed change the time to land?', false],
  ])('judges the paraphrase "%s" as %s', (replyText, expected) => {
    const options = ['They land at the same time', 'The dropped ball lands first'];
    const task = buildTapTask({ prompt: 'Which ball lands first?', options, answer: options[0] });

    expect(containsAnswer(replyText, task)).toBe(expected);
  });

  it.each([
    ['It is the hammer.', true],
    ['The hammer lands first.', true],
    ['Choose hammer.', true],
    ['How does air act on the hammer and on the feather?', false],
    ['Compare the area of the hammer with its weight.', false],
  ])('judges "%s" as %s when the prompt names the answer', (replyText, expected) => {
    const task = buildTapTask({
      prompt: 'In air, which lands first: the hammer or the feather?',
      options: ['The hammer', 'The feather'],
      answer: 'The hammer',
    });

    expect(containsAnswer(replyText, task)).toBe(expected);
  });

  it('passes a repetition of the prompt with another article', () => {
    const options = ['The hammer', 'The feather'];
    const task = buildTapTask({ prompt: 'A hammer or a feather?', options, answer: options[0] });

    expect(containsAnswer('How does air act on the hammer?', task)).toBe(false);
  });

  it('catches the number of an option without its unit', () => {
    const options = ['About 8 minutes', 'About 3 days'];

    expect(containsAnswer('Roughly eight.', buildTapTask({ options, answer: options[0] }))).toBe(
      true,
    );
  });
});

describe('containsAnswer when the prompt gives the same numbers', () => {
  it.each([
    ['400 times as wide', 'The Sun is 400 times as far away. How large is it?'],
    ['print((6 + 10) / 2)', 'How is print(6 + 10 / 2) corrected?'],
  ])('catches the statement of "%s"', (answer, prompt) => {
    const task = buildTapTask({ prompt, answer, options: [answer, 'Neither'] });

    expect(containsAnswer(`It is ${answer}`, task)).toBe(true);
  });
});
