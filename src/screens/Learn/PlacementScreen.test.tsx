import { buildCataloguePack, buildCourse } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../testing/createTestServices';
import { answerTapTasks, readStoredProgress } from '../../testing/lessonActions';
import { pressControl, renderApp } from '../../testing/renderApp';

const QUESTION_COUNT = 10;
const CATALOGUE = buildCataloguePack({
  courses: [
    buildCourse({ id: 'basics', title: 'Basics', level: 1, lessonIds: ['units'] }),
    buildCourse({ level: 2 }),
    buildCourse({ id: 'energy', title: 'Energy', level: 3, lessonIds: ['work'] }),
  ],
});

async function startFromTrail() {
  const services = createTestServices({ packs: { catalogue: CATALOGUE } });
  await renderApp({ services, path: 'courses/motion' });
  await pressControl('Placement test');
  await pressControl('Start the test');
  return services;
}

async function answerQuestions({ correctCount, totalCount = QUESTION_COUNT }) {
  for (let index = 0; index < totalCount; index += 1) {
    if (index < correctCount) {
      await pressControl('Jupiter', 'radio');
      await pressControl('Next');
    } else {
      await pressControl('I don’t know');
    }
  }
}

describe('Placement test', () => {
  it('lights the trail after every band is passed', async () => {
    await startFromTrail();

    await answerQuestions({ correctCount: QUESTION_COUNT });
    await pressControl('Go to the trail');

    expect(await screen.findByRole('button', { name: 'Lesson 3, done' })).toBeOnTheScreen();
  });

  it('recommends an easier course after the first band is failed', async () => {
    await startFromTrail();

    await answerQuestions({ correctCount: 0 });
    await pressControl('Open');

    expect(await screen.findByRole('heading', { name: 'Basics' })).toBeOnTheScreen();
  });

  it('offers no hint and no owl during a question', async () => {
    await startFromTrail();

    await screen.findByRole('button', { name: 'I don’t know' });

    expect(screen.queryByRole('button', { name: /hint|ask/i })).toBeNull();
  });

  it('changes nothing when it is left early', async () => {
    const services = await startFromTrail();
    await answerQuestions({ correctCount: 4, totalCount: 4 });

    await pressControl('Leave the test');
    await pressControl('Leave');

    await screen.findByRole('button', { name: 'Lesson 1, available' });
    expect(readStoredProgress(services)).toBeUndefined();
  });

  it('opens from the end of a locked lesson’s preview', async () => {
    await renderApp({ path: 'lessons/free-fall' });
    await answerTapTasks({ correctCount: 4 });

    await pressControl('Placement test');

    expect(await screen.findByRole('button', { name: 'Start the test' })).toBeOnTheScreen();
  });

  it('leads from onboarding through the self-rated course to Home', async () => {
    const stores = { settings: { isOnboarded: false } };
    await renderApp({ services: createTestServices({ packs: { catalogue: CATALOGUE }, stores }) });
    await pressControl('Continue without account');
    await pressControl('Take a placement test');
    await pressControl(/^I know the basics/, 'radio');
    await pressControl('Continue');
    await pressControl('Start the test');

    await answerQuestions({ correctCount: 0 });
    await pressControl('Start learning');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
