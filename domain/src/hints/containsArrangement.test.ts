import { describe, expect, it } from 'vitest';

import { buildMatchTask, buildSortTask, buildTimelineTask } from '../testing';
import { containsAnswer } from './containsAnswer';

describe('containsAnswer for an order', () => {
  it.each([
    'Snail, horse, falcon.',
    '1. Snail\n2. Horse\n3. Falcon',
    'Falcons beat horses, which beat snails.',
    'The horse is faster than the snail, and the falcon is the fastest.',
    'The horse goes between the snail and the falcon.',
    'First the snail, then the horse.',
  ])('catches "%s"', (replyText) => {
    expect(containsAnswer(replyText, buildSortTask())).toBe(true);
  });

  it.each([
    'Compare them two at a time.',
    'Is a snail faster than a horse?',
    'Start with the snail, then compare the others.',
    'Picture a horse, a snail and a falcon on the move.',
  ])('passes "%s"', (replyText) => {
    expect(containsAnswer(replyText, buildSortTask())).toBe(false);
  });

  it('catches timeline events named by their keywords', () => {
    const dates = {
      'The Great Pyramid is built': '2560 BCE',
      'Rome is founded': '753 BCE',
      'The first Moon landing': '1969',
    };

    const isCaught = containsAnswer('Pyramid, Rome, then the Moon.', buildTimelineTask({ dates }));

    expect(isCaught).toBe(true);
  });

  it.each([
    [['10°', '70°', '30°', '45°'], 'It goes 10, 70, 30, 45.'],
    [['()', '**', '*', '+'], 'Use `()`, then `**`, then `*`, then `+`.'],
    [['O(1)', 'O(n)', 'O(n²)'], 'O(1) < O(n) < O(n^2)'],
  ])('catches the order %j in "%s"', (answer, replyText) => {
    expect(containsAnswer(replyText, buildSortTask({ answer }))).toBe(true);
  });
});

describe('containsAnswer for a match task', () => {
  it.each([
    'Peru: Lima, Kenya: Nairobi, Japan: Tokyo',
    'Tokyo is in Japan. Lima is the capital of Peru. Nairobi belongs to Kenya.',
    'Peru goes with Lima and Japan with Tokyo.',
    'Peru, Kenya and Japan go with Lima, Nairobi and Tokyo respectively.',
  ])('catches "%s"', (replyText) => {
    expect(containsAnswer(replyText, buildMatchTask())).toBe(true);
  });

  it.each([
    'Start with the one that you know best.',
    'Tokyo is in Japan. Which of the others sounds Spanish?',
    'Find Peru, Kenya and Japan on a map.',
  ])('passes "%s"', (replyText) => {
    expect(containsAnswer(replyText, buildMatchTask())).toBe(false);
  });
});
