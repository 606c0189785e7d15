import {
  buildEstimateTask,
  buildLesson,
  buildTapTask,
  buildTaskStep,
  buildTextStep,
} from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../testing/createTestServices';
import {
  answerTapTasks,
  checkOption,
  FIRST_LESSON_PATH,
  getAnswerField,
  openLesson,
  openTask,
  readStoredProgress,
  typeAnswer,
} from '../../testing/lessonActions';
import {
  PHONE,
  pressControl,
  renderApp,
  restartApp,
  TABLET_PORTRAIT,
} from '../../testing/renderApp';

describe('a text step', () => {
  const GUESS_STEP = buildTextStep({ reveal: 'They land together.' });

  it('shows its title, and its body without markup', async () => {
    await openLesson([
      buildTextStep({ title: 'A race', body: 'Speed is **distance** per `second`.' }),
    ]);

    expect(screen.getByRole('heading', { name: 'A race' })).toBeOnTheScreen();
    expect(screen.getByText('Speed is distance per second.')).toBeOnTheScreen();
  });

  it.each([
    ['phone', PHONE, 24],
    ['tablet', TABLET_PORTRAIT, 24 * 1.2],
  ])('sizes its title for a %s', async (_device, size, expectedFontSize) => {
    await openLesson([buildTextStep({ title: 'A race' })], { size });

    expect(screen.getByRole('heading', { name: 'A race' })).toHaveStyle({
      fontSize: expectedFontSize,
    });
  });

  it('sets each line of a verse on its own', async () => {
    await openLesson([buildTextStep({ body: '*An old pond,*\n*a frog jumps in.*\n\nA haiku.' })]);

    expect(screen.getByText('a frog jumps in.')).toBeOnTheScreen();
    expect(screen.queryByText(/pond,\s+a frog/)).toBeNull();
  });

  it('hides the answer to a guess at first', async () => {
    await openLesson([GUESS_STEP]);

    expect(screen.queryByText('They land together.')).toBeNull();
  });

  it.each(['Make a guess, then tap to see', 'Show the answer'])(
    'reveals the answer on "%s"',
    async (name) => {
      await openLesson([GUESS_STEP]);

      await pressControl(name);

      expect(screen.getByText('They land together.')).toBeOnTheScreen();
    },
  );
});

describe('the Hint button', () => {
  it('shows the hint of the task', async () => {
    await openTask(buildTapTask({ hint: 'Ignore the rings.' }));

    await pressControl('Hint');

    expect(screen.getByText('Ignore the rings.')).toBeOnTheScreen();
  });
});

describe('looking back', () => {
  it('shows an earlier task read-only with its result', async () => {
    await renderApp({ path: FIRST_LESSON_PATH });
    await answerTapTasks({ incorrectCount: 1 });

    await pressControl('Previous step');

    expect(screen.getByRole('heading', { name: 'Question 1' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Saturn, incorrect', checked: true })).toBeDisabled();
  });

  it('keeps the unchecked input of the current task', async () => {
    await openLesson([buildTextStep(), buildTaskStep(buildEstimateTask())]);
    await pressControl('Continue');
    await typeAnswer('95');

    await pressControl('Previous step');
    await pressControl('Continue');

    expect(getAnswerField()).toHaveDisplayValue('95');
  });
});

describe('resuming', () => {
  it('continues at step 5 of 8 with the earlier results after the app is killed', async () => {
    const services = await openLesson(buildLesson({ taskCount: 8 }).steps);
    await answerTapTasks({ correctCount: 3, incorrectCount: 1 });

    await restartApp({ services, path: FIRST_LESSON_PATH });

    expect(await screen.findByRole('progressbar', { name: 'Step 5 of 8' })).toBeOnTheScreen();
    await answerTapTasks({ incorrectCount: 4 });
    expect(screen.getByLabelText('3 of 8 correct')).toBeOnTheScreen();
  });

  it('gives no second attempt at a task that was checked before a restart', async () => {
    const services = await openTask(buildTapTask());
    await checkOption('Saturn');

    await restartApp({ services, path: FIRST_LESSON_PATH });

    expect(await screen.findByRole('radio', { name: 'Saturn, incorrect' })).toBeDisabled();
  });

  it('continues at the same step after the lesson is closed and opened', async () => {
    await renderApp({ path: 'courses/motion' });
    await pressControl('Lesson 1, available');
    await answerTapTasks({ correctCount: 1 });

    await pressControl('Close lesson');
    await pressControl('Lesson 1, available');

    expect(await screen.findByRole('heading', { name: 'Question 2' })).toBeOnTheScreen();
  });

  it('starts a finished lesson from its first step', async () => {
    const services = await renderApp({ path: FIRST_LESSON_PATH });
    await answerTapTasks({ correctCount: 4 });

    await restartApp({ services, path: FIRST_LESSON_PATH });

    expect(await screen.findByRole('heading', { name: 'Question 1' })).toBeOnTheScreen();
  });

  it('writes no progress while tasks are answered', async () => {
    const services = await renderApp({ path: FIRST_LESSON_PATH });

    await answerTapTasks({ correctCount: 3 });
    await checkOption('Jupiter');

    expect(readStoredProgress(services)).toBeUndefined();
  });
});

describe('a locked lesson', () => {
  const path = 'lessons/free-fall';

  it('says that it is a preview', async () => {
    await renderApp({ path });

    expect(await screen.findByText('Preview: your progress won’t change')).toBeOnTheScreen();
  });

  it('stores nothing when it is played to the end', async () => {
    const services = await renderApp({ path });
    const initialItems = new Map(services.keyValueStore.items);

    await answerTapTasks({ correctCount: 4 });

    expect(screen.getByRole('heading', { name: 'Preview finished' })).toBeOnTheScreen();
    expect(services.keyValueStore.items).toEqual(initialItems);
  });

  it('leads to the trail, where it is still locked', async () => {
    await renderApp({ path });
    await answerTapTasks({ correctCount: 4 });

    await pressControl('Go to the trail');

    expect(await screen.findByRole('button', { name: 'Lesson 3, locked' })).toBeOnTheScreen();
  });
});

describe('a lesson that cannot be opened', () => {
  it('reports an unknown lesson id', async () => {
    await renderApp({ path: 'lessons/unknown' });

    expect(await screen.findByText('This isn’t here any more')).toBeOnTheScreen();
  });

  it('offers a retry and a way back when the course pack is malformed', async () => {
    const services = createTestServices({ packs: { 'course-motion': {} } });

    await renderApp({ services, path: FIRST_LESSON_PATH });

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });
});
