import { formatLocalDate } from '@tawny/domain/progress';
import {
  buildCataloguePack,
  buildCourse,
  buildEstimateTemplate,
  buildProgress,
  buildReviewCard,
  buildSubject,
} from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { createFakeClock } from '../../../dev/clock.fake';
import { createAccountApi } from '../../testing/accountActions';
import { createSignedInServices } from '../../testing/createSignedInServices';
import { createTestServices, NOW } from '../../testing/createTestServices';
import { answerTapTasks, checkOption, readStoredProgress } from '../../testing/lessonActions';
import { pressControl, renderApp, restartApp } from '../../testing/renderApp';

const PROGRESS = buildProgress({ doneLessonIds: ['speed', 'beat'] });
const TEMPLATE_PACKS = {
  catalogue: buildCataloguePack({
    subjects: [buildSubject(), buildSubject({ id: 'music', name: 'Music' })],
    courses: [
      buildCourse(),
      buildCourse({ id: 'rhythm', subjectId: 'music', lessonIds: ['beat'] }),
    ],
  }),
  'training-physics': { templates: [buildEstimateTemplate()] },
  'training-music': {
    templates: [buildEstimateTemplate({ id: 'music-tempo', lessonId: 'beat', prompt: 'Tempo?' })],
  },
};

function openTraining(options = {}) {
  const services = createTestServices({ stores: { progress: PROGRESS }, ...options });
  return renderApp({ services, path: 'training' });
}

async function answerTasks(taskCount) {
  for (let number = 1; number <= taskCount; number += 1) {
    await screen.findByLabelText(`Task ${number} of 5`);
    await answerTapTasks({ correctCount: 1 });
  }
}

describe('Training', () => {
  it('offers a lesson when none is done', async () => {
    await renderApp({ path: 'training' });

    await pressControl('Start a lesson');

    expect(await screen.findByRole('button', { name: 'Close lesson' })).toBeOnTheScreen();
  });

  it.each([
    ['Physics', 'Tempo?'],
    ['Music', /^How far/],
  ])('leaves out %s when it is deselected', async (subjectName, expectedPrompt) => {
    await openTraining({ packs: TEMPLATE_PACKS });

    await pressControl(subjectName, 'checkbox');
    await pressControl('Start training');

    expect(await screen.findByRole('heading', { name: expectedPrompt })).toBeOnTheScreen();
  });

  it.each([
    [0, /^Today already counts/],
    [1, /takes your streak to 2 days/],
    [2, /starts a streak/],
  ])('with the last activity %i days ago says %s', async (dayCount, expected) => {
    const activeDates = [formatLocalDate(addDays(NOW, -dayCount))];

    await openTraining({
      stores: { progress: buildProgress({ doneLessonIds: ['speed'], activeDates }) },
    });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('offers a replay of a passed lesson but not of a skipped one', async () => {
    const progress = buildProgress({ doneLessonIds: ['speed'], skippedLessonIds: ['beat'] });
    progress.lesson.speed.completedAt = NOW.toISOString();

    await openTraining({ packs: TEMPLATE_PACKS, stores: { progress } });

    expect(screen.getAllByRole('button', { name: /, \d+ min$/ })).toHaveLength(1);
  });

  it('gives the hint of a generated task', async () => {
    await openTraining({ packs: TEMPLATE_PACKS });
    await pressControl('Start training');

    await pressControl('Hint');

    expect(await screen.findByText(buildEstimateTemplate().hint)).toBeOnTheScreen();
  });

  it.each([
    [4, []],
    [5, ['2027-03-10']],
  ])('after %i tasks has the active dates %j', async (taskCount, expectedDates) => {
    const services = await openTraining();
    await pressControl('Start training');

    await answerTasks(taskCount);

    expect(Object.keys(readStoredProgress(services).activeDate)).toEqual(expectedDates);
  });

  it('links a task back to its lesson', async () => {
    await openTraining();
    await pressControl('Start training');

    await pressControl(/Open the lesson Lesson 1/, 'link');

    expect(await screen.findByRole('button', { name: 'Close lesson' })).toBeOnTheScreen();
  });
});

describe('Review', () => {
  it('starts, a week after a lesson, with the task that was missed in it', async () => {
    const services = await renderApp({ path: 'lessons/speed' });
    await answerTapTasks({ correctCount: 3, incorrectCount: 1 });
    await restartApp({ services: { ...services, clock: createFakeClock(addDays(NOW, 7)) } });

    await pressControl('Review');

    expect(await screen.findByRole('heading', { name: 'Question 4' })).toBeOnTheScreen();
  });

  it('is offered on a second device after a sync', async () => {
    const apiTransport = createAccountApi();
    const stores = { progress: PROGRESS, reviews: { reviewCard: { speed: buildReviewCard() } } };
    await renderApp({
      services: createSignedInServices({ apiTransport, stores }),
      path: 'settings',
    });
    await screen.findByText(/^Last synced/);

    await restartApp({ services: createSignedInServices({ apiTransport }) });

    expect(await screen.findByRole('button', { name: 'Review' })).toBeOnTheScreen();
  });

  it('is no longer offered on Home after one review, although another lesson is due', async () => {
    const stores = {
      progress: buildProgress({ doneLessonIds: ['speed', 'acceleration'] }),
      reviews: { reviewCard: { speed: buildReviewCard(), acceleration: buildReviewCard() } },
    };
    await renderApp({ services: createTestServices({ stores }) });
    await pressControl('Review');

    await checkOption('Jupiter');
    await pressControl('Stop training');

    await screen.findByRole('button', { name: 'Training' });
    expect(screen.queryByText('Keep it fresh')).toBeNull();
  });
});
