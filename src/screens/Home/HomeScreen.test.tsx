import { buildLesson, buildStreakDates } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import {
  ALL_LESSON_IDS,
  createLearnerServices,
  MOTION_LESSON_IDS,
} from '../../testing/createLearnerServices';
import { NOW } from '../../testing/createTestServices';
import { pressControl, renderApp, TABLET_PORTRAIT } from '../../testing/renderApp';
import { createSession } from '../../utils/lesson/lessonSession';

function renderHome(options) {
  return renderApp({ services: createLearnerServices(options) });
}

function buildHalfCompletedSession(lessonId) {
  const session = createSession(buildLesson({ id: lessonId, taskCount: 4 }), 'lesson', NOW);
  return { ...session, completedStepIds: ['task-1', 'task-2'] };
}

describe('HomeScreen', () => {
  it('reads no course pack at start-up', async () => {
    const { bundledContent } = await renderHome({ sessions: [buildHalfCompletedSession('speed')] });

    expect(screen.getByRole('button', { name: /^Continue: Lesson 1/ })).toBeOnTheScreen();
    expect(bundledContent.readPackIds.filter((id) => id.startsWith('course-'))).toEqual([]);
  });

  it('offers a lesson of an unselected subject on a tablet', async () => {
    const services = createLearnerServices({ settings: { selectedSubjectIds: ['physics'] } });

    await renderApp({ services, size: TABLET_PORTRAIT });

    expect(screen.getByRole('button', { name: /^The Nile, History/ })).toBeOnTheScreen();
  });

  it('opens the lesson on the continue card', async () => {
    await renderHome();

    await pressControl(/^Start: Lesson 1/);

    expect(await screen.findByText('Question 1')).toBeOnTheScreen();
  });

  it('continues a started course at its next lesson', async () => {
    await renderHome({ doneLessonIds: ['speed'] });

    expect(screen.getByRole('button', { name: /^Continue: Lesson 2/ })).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Course progress' })).toHaveAccessibilityValue({
      now: 33,
    });
  });

  it('puts an unfinished lesson before the recommended lessons', async () => {
    await renderHome({ doneLessonIds: ['speed'], sessions: [buildHalfCompletedSession('nile')] });

    expect(screen.getByRole('button', { name: /^Continue: The Nile/ })).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Lesson progress' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  it('lists a lesson once when it is both unfinished and recommended', async () => {
    await renderHome({ sessions: [buildHalfCompletedSession('speed')] });

    expect(screen.getAllByRole('button', { name: /Lesson 1/ })).toHaveLength(1);
  });

  it('ignores an unfinished lesson that the catalogue no longer has', async () => {
    await renderHome({ sessions: [buildHalfCompletedSession('removed-lesson')] });

    expect(screen.getByRole('button', { name: /^Start: Lesson 1/ })).toBeOnTheScreen();
  });

  it('offers the next course after a complete course', async () => {
    await renderHome({ doneLessonIds: MOTION_LESSON_IDS });

    expect(
      screen.getByRole('button', { name: /^Next course: Work, Energy and heat/ }),
    ).toBeOnTheScreen();
  });

  it('leads to Learn when every lesson is done', async () => {
    await renderHome({ doneLessonIds: ALL_LESSON_IDS });

    await pressControl(/finished every lesson/);

    expect(screen.getByRole('tab', { name: 'Learn' })).toBeSelected();
  });

  it.each([
    ['12 days in a row', { activeDates: buildStreakDates(12, '2027-03-09') }],
    ['Start a streak', { activeDates: buildStreakDates(12, '2027-03-08') }],
    ['1,340 feathers', { feathers: 1340 }],
  ])('shows the shortcut "%s"', async (name, options) => {
    await renderHome(options);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('opens Profile from the feathers shortcut', async () => {
    await renderHome();

    await pressControl('0 feathers');

    expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
  });

  it.each([
    ['Time for one lesson?', '2027-03-09'],
    ['Nicely done today', '2027-03-10'],
  ])('has the heading "%s" on 2027-03-10 after activity on %s', async (name, activeDate) => {
    await renderHome({ activeDates: [activeDate] });

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });
});
