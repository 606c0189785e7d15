import { getTotals } from '@tawny/domain/progress';
import {
  buildCataloguePack,
  buildCourse,
  buildProgress,
  buildStreakDates,
  buildTapTask,
  buildTaskStep,
  buildTextStep,
} from '@tawny/domain/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  answerTapTasks,
  checkOption,
  FIRST_LESSON_PATH,
  openLesson,
  openTask,
  readStoredProgress,
} from '../../testing/lessonActions';
import { pressControl, renderApp } from '../../testing/renderApp';

const YESTERDAY = '2027-03-09';
const TWO_DAYS_AGO = '2027-03-08';

async function passLesson(progressOptions, packs = {}) {
  const services = await openTask(buildTapTask(), {
    packs,
    stores: { progress: buildProgress(progressOptions) },
  });
  await answerTapTasks({ correctCount: 1 });
  return services;
}

describe('passing a lesson', () => {
  it('acceptance check 2: 3 of 4 correct marks it done, adds 10 feathers and unlocks the next', async () => {
    const services = await renderApp({ path: 'courses/motion' });
    await pressControl('Lesson 1, available');

    await answerTapTasks({ correctCount: 3, incorrectCount: 1 });
    await pressControl('Back to the trail');

    expect(await screen.findByRole('button', { name: 'Lesson 1, done' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Lesson 2, available' })).toBeOnTheScreen();
    expect(getTotals(readStoredProgress(services)).feathers).toBe(10);
  });

  it.each([
    ['yesterday', 4, YESTERDAY],
    ['two days ago', 1, TWO_DAYS_AGO],
  ])(
    'acceptance check 4: a streak of 3 last active %s becomes %i',
    async (_, expected, lastActiveDate) => {
      await passLesson({ activeDates: buildStreakDates(3, lastActiveDate) });

      expect(screen.getByLabelText(`${expected} day streak`)).toBeOnTheScreen();
    },
  );

  it('shows the takeaway and the reward', async () => {
    await passLesson({});

    expect(screen.getByText('Without air, everything falls together.')).toBeOnTheScreen();
    expect(screen.getByLabelText('+10 feathers')).toBeOnTheScreen();
    expect(screen.getByLabelText('+10 XP')).toBeOnTheScreen();
  });

  it('gives one reward when the last Continue is tapped twice', async () => {
    const services = await openTask(buildTapTask());
    await checkOption('Jupiter');
    const continueButton = screen.getByRole('button', { name: 'Continue' });

    await act(async () => {
      fireEvent.press(continueButton);
      fireEvent.press(continueButton);
    });

    expect(screen.getByLabelText('+10 feathers')).toBeOnTheScreen();
    expect(getTotals(readStoredProgress(services))).toEqual({ feathers: 10, xp: 10 });
  });

  it('shows the score instead of a reward on a replay', async () => {
    await passLesson({ doneLessonIds: ['speed'] });

    expect(screen.getByLabelText('1 of 1 correct')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/feathers/)).toBeNull();
  });

  it.each([
    [0, '40 XP to level 2'],
    [190, 'You reached level 3'],
    [790, 'You reached level 5, and your owl has grown'],
  ])('from %i XP shows "%s"', async (xp, expected) => {
    await passLesson({ xp });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('shows a new badge', async () => {
    await passLesson({ activeDates: buildStreakDates(6, YESTERDAY) });

    expect(screen.getByText('New badge')).toBeOnTheScreen();
    expect(screen.getByText('7 days')).toBeOnTheScreen();
  });

  it('offers the next course when it finishes a course', async () => {
    const courses = [
      buildCourse({ lessonIds: ['speed'] }),
      buildCourse({ id: 'energy', title: 'Energy', lessonIds: ['work'] }),
    ];
    await passLesson({}, { catalogue: buildCataloguePack({ courses }) });

    await pressControl('Open');

    expect(await screen.findByRole('heading', { name: 'Energy' })).toBeOnTheScreen();
  });

  it('leads to the trail when the lesson was opened from elsewhere', async () => {
    await passLesson({});

    await pressControl('Back to the trail');

    expect(await screen.findByRole('heading', { name: 'Motion and forces' })).toBeOnTheScreen();
  });
});

describe('finishing below the pass mark', () => {
  async function failLesson() {
    await openLesson([buildTextStep(), buildTaskStep(buildTapTask())]);
    await pressControl('Continue');
    await answerTapTasks({ incorrectCount: 1 });
  }

  it('leaves the next lesson locked with 2 of 4 correct', async () => {
    await renderApp({ path: FIRST_LESSON_PATH });

    await answerTapTasks({ correctCount: 2, incorrectCount: 2 });
    await pressControl('Back to the trail');

    expect(await screen.findByRole('button', { name: 'Lesson 2, locked' })).toBeOnTheScreen();
  });

  it('counts for the streak', async () => {
    await failLesson();

    expect(screen.getByLabelText('1 day streak')).toBeOnTheScreen();
  });

  it('replays the whole lesson', async () => {
    await failLesson();

    await pressControl('Replay the lesson');

    expect(screen.getByText('Two balls leave a table.')).toBeOnTheScreen();
  });

  it('awards the lesson for a retry of only its tasks', async () => {
    await failLesson();

    await pressControl('Retry the tasks');
    await answerTapTasks({ correctCount: 1 });

    expect(screen.getByLabelText('+10 feathers')).toBeOnTheScreen();
  });
});
