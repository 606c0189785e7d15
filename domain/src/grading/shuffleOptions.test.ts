import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  buildMatchTask,
  buildSortTask,
  buildTapTask,
  buildTimelineTask,
  PROPERTY_OPTIONS,
} from '../testing';
import { gradeAnswer } from './gradeAnswer';
import { shuffleOptions } from './shuffleOptions';

describe('shuffleOptions', () => {
  it.each([buildSortTask({ answer: ['Low', 'High'] }), buildTimelineTask(), buildMatchTask()])(
    'never starts a $type task solved',
    (task) => {
      fc.assert(
        fc.property(fc.integer(), (seed) => {
          expect(shuffleOptions(task, seed)).not.toEqual(task.options);
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  it('keeps the same option correct for any seed', () => {
    const task = buildTapTask();

    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const correctOptions = shuffleOptions(task, seed).filter(
          (option) => gradeAnswer(task, option, 'en-US').status === 'correct',
        );
        expect(correctOptions).toEqual(['Jupiter']);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('puts the answer of a tap task at every index', () => {
    const indexes = Array.from({ length: 30 }, (_, seed) =>
      shuffleOptions(buildTapTask(), seed).indexOf('Jupiter'),
    );

    expect(new Set(indexes)).toEqual(new Set([0, 1, 2]));
  });

  it('returns the only order of a single option', () => {
    expect(shuffleOptions(buildSortTask({ answer: ['Snail'] }), 1)).toEqual(['Snail']);
  });
});
