import {
  buildLesson,
  buildSortTask,
  buildTapTask,
  buildTaskStep,
  buildTextStep,
} from '@tawny/domain/testing';

import {
  completeStep,
  countCorrectAnswers,
  createSession,
  getCompletedFraction,
  getResumeIndex,
  recordAnswer,
  restoreSession,
} from './lessonSession';

const INTRODUCTION = buildTextStep({ id: 'introduction' });
const QUESTION = buildTaskStep(buildTapTask(), { id: 'question' });
const SUMMARY = buildTextStep({ id: 'summary' });

/** A session at SUMMARY, with QUESTION answered correctly. */
function buildSession() {
  const session = createSession(
    buildLesson({ steps: [INTRODUCTION, QUESTION, SUMMARY] }),
    'lesson',
    new Date(0),
  );
  const answeredSession = recordAnswer(session, 'question', {
    input: 'Jupiter',
    status: 'correct',
  });
  return completeStep(completeStep(answeredSession, 'introduction'), 'question');
}

function replaceTask(task) {
  return [INTRODUCTION, { ...QUESTION, task }, SUMMARY];
}

describe('restoreSession', () => {
  it.each([
    ['nothing changed', 'summary', 1, [INTRODUCTION, QUESTION, SUMMARY]],
    ['an earlier step was removed', 'summary', 1, [QUESTION, SUMMARY]],
    ['the answered task was removed', 'summary', 0, [INTRODUCTION, SUMMARY]],
    ['the current step was removed', 'question', 1, [INTRODUCTION, QUESTION]],
    [
      'a step was inserted',
      'example',
      1,
      [INTRODUCTION, buildTextStep({ id: 'example' }), QUESTION, SUMMARY],
    ],
    [
      'the prompt was reworded',
      'summary',
      1,
      replaceTask(buildTapTask({ prompt: 'Which is biggest?' })),
    ],
    ['the answer changed', 'question', 0, replaceTask(buildTapTask({ answer: 'Mars' }))],
    ['the task type changed', 'question', 0, replaceTask(buildSortTask())],
  ])('when %s, resumes at "%s" with %i correct', (_, expectedStepId, expectedCount, steps) => {
    const session = restoreSession(buildSession(), buildLesson({ steps }), 'en-GB');

    expect(steps[getResumeIndex(session, steps)].id).toBe(expectedStepId);
    expect(countCorrectAnswers(session)).toBe(expectedCount);
  });
});

describe('recordAnswer', () => {
  it('keeps the first answer to a task', () => {
    const session = recordAnswer(buildSession(), 'question', {
      input: 'Mars',
      status: 'incorrect',
    });

    expect(session.answers).toEqual([{ stepId: 'question', input: 'Jupiter', status: 'correct' }]);
  });
});

describe('getCompletedFraction', () => {
  it('counts a revisited step once', () => {
    const session = completeStep(buildSession(), 'introduction');

    expect(getCompletedFraction(session)).toBe(2 / 3);
  });
});
