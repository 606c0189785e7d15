import { buildTapTask } from '@tawny/domain/testing';

import { createFeedback } from './createFeedback';

describe('createFeedback', () => {
  it('gives five consecutive correct answers five different headlines', () => {
    const task = buildTapTask();
    const answer = { input: task.answer, status: 'correct' };

    const headlines = [40, 41, 42, 43, 44].map(
      (seed) => createFeedback(task, answer, 'en-GB', seed).headline,
    );

    expect(new Set(headlines).size).toBe(5);
  });
});
