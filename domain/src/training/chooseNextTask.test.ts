import { describe, expect, it } from 'vitest';

import { chooseNextTask } from './chooseNextTask';
import {
  createTrainingSession,
  getFingerprint,
  MAX_HISTORY_LENGTH,
  recordTrainingAnswer,
} from './trainingSession';
import { EMPTY_REVIEWS } from '../review';
import {
  buildEstimateTemplate,
  buildLesson,
  buildReviewCard,
  buildTapTask,
  buildTaskStep,
} from '../testing';

const NOW = new Date(2027, 2, 10, 19);
const COURSE_LESSON_IDS = Array.from({ length: 10 }, (_value, index) => `lesson-${index}`);
const TEMPLATES = COURSE_LESSON_IDS.map((id) => buildEstimateTemplate({ id, lessonId: id }));
const REVIEWS = {
  reviewCard: {
    'lesson-2': buildReviewCard({ dueAt: 1 }),
    'lesson-7': buildReviewCard({ missedStepIds: ['task-3'] }),
  },
};

async function readLesson(id) {
  const steps = [1, 2, 3, 4].map((number) =>
    buildTaskStep(buildTapTask({ prompt: `${id} ${number}` }), { id: `task-${number}` }),
  );
  return buildLesson({ id, steps });
}

function buildPool(overrides) {
  const defaults = { lessonIds: COURSE_LESSON_IDS, templates: TEMPLATES, reviews: EMPTY_REVIEWS };
  return { ...defaults, readLesson, ...overrides };
}

async function runTraining(taskCount, { mode = 'mixed', ...poolOverrides } = {}) {
  let session = createTrainingSession(mode, 1);
  const items = [];
  while (items.length < taskCount) {
    const item = await chooseNextTask(session, buildPool(poolOverrides), NOW);
    items.push(item);
    session = recordTrainingAnswer(session, item, true);
  }
  return { items, session, fingerprints: items.map(({ task }) => getFingerprint(task)) };
}

describe('chooseNextTask', () => {
  it.each([0, 1, 10])('repeats no task in 30 for one course with %i templates', async (count) => {
    const { fingerprints } = await runTraining(120, { templates: TEMPLATES.slice(0, count) });

    const repeats = fingerprints.filter((fingerprint, index) =>
      fingerprints.slice(index + 1, index + 30).includes(fingerprint),
    );

    expect(repeats).toEqual([]);
  });

  it('asks only about the lessons in the pool', async () => {
    const { items } = await runTraining(20, { lessonIds: ['lesson-0'], reviews: REVIEWS });

    expect(new Set(items.map(({ lessonId }) => lessonId))).toEqual(new Set(['lesson-0']));
  });

  it('mixes two tasks from due lessons into a set', async () => {
    const { items } = await runTraining(5, { reviews: REVIEWS });

    const origins = items.map(({ source, isDue }) => (isDue ? 'due' : source));

    expect(origins).toEqual(['template', 'due', 'template', 'due', 'template']);
  });

  it('starts a review with a previously missed task', async () => {
    const { items } = await runTraining(1, { mode: 'review', reviews: REVIEWS });

    expect(items[0]).toMatchObject({ lessonId: 'lesson-7', step: { id: 'task-3' } });
  });

  it('uses every unlocked template before it repeats one', async () => {
    const { items } = await runTraining(16);

    const templateIds = items.flatMap(({ templateId }) => templateId ?? []);

    expect(templateIds.sort()).toEqual(COURSE_LESSON_IDS);
  });

  it('cycles through a single lesson that has no template', async () => {
    const { fingerprints } = await runTraining(8, { lessonIds: ['lesson-0'], templates: [] });

    expect(new Set(fingerprints.slice(4)).size).toBe(4);
  });

  it('bounds the history of a long session', async () => {
    const { session } = await runTraining(MAX_HISTORY_LENGTH + 5);

    expect(session.history).toHaveLength(MAX_HISTORY_LENGTH);
  });

  it('finds nothing when no lesson is done', async () => {
    const session = createTrainingSession('mixed', 1);

    expect(await chooseNextTask(session, buildPool({ lessonIds: [] }), NOW)).toBeUndefined();
  });
});
