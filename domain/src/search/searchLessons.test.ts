import { describe, expect, it } from 'vitest';

import { createLessonIndex } from './lessonIndex';
import { searchLessons } from './searchLessons';
import { buildLesson, SEARCHABLE_LESSONS } from '../testing';

const INDEX = createLessonIndex(SEARCHABLE_LESSONS);

function searchLessonIds(query) {
  return searchLessons(INDEX, query).map(({ lessonId }) => lessonId);
}

describe('searchLessons', () => {
  it.each([
    ['a title', 'free fall', 'free-fall'],
    ['a keyword', 'gravity', 'free-fall'],
    ['a word of a step', 'pigment', 'leaves'],
    ['an inflection', 'sunsets', 'scattering'],
    ['other case and spacing', '  GRAVITY\n', 'free-fall'],
    ['a name without its diacritics', 'angstrom', 'scattering'],
    ['an unfinished word', 'photosy', 'leaves'],
    ['a missing letter', 'gravty', 'free-fall'],
    ['swapped letters', 'garvity', 'free-fall'],
    ['two typos in a long word', 'aceleratoon', 'free-fall'],
    ['a whole question', 'Can you tell me why the sky’s so blue?', 'scattering'],
  ])('finds a lesson by %s', (_, query, expected) => {
    expect(searchLessonIds(query)).toEqual([expected]);
  });

  it('ranks a title match above a match in the text', () => {
    expect(searchLessonIds('light')[0]).toBe('scattering');
  });

  it.each(['', '???', '🦉', 'what is it', 'qzxwv', 'constructor', 'booking a restaurant table'])(
    'finds nothing for "%s"',
    (query) => {
      expect(searchLessonIds(query)).toEqual([]);
    },
  );

  it('does not list a lesson for one doubtful correction in an unrelated query', () => {
    expect(searchLessonIds('counting a subset of integers')).toEqual([]);
  });

  it('finds a lesson that follows 11,400 others', () => {
    const otherLessons = Array(11_400).fill(buildLesson({ steps: [] }));
    const index = createLessonIndex([...otherLessons, ...SEARCHABLE_LESSONS]);

    expect(searchLessons(index, 'sunset')).toEqual([{ lessonId: 'scattering' }]);
  });

  it('ignores a word that is too long to be one', () => {
    expect(searchLessonIds(`gravity ${'x'.repeat(100_000)}`)).toEqual(['free-fall']);
  });
});
