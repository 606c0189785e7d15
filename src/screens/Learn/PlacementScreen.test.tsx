import { buildCataloguePack, buildCourse, buildTapTask } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../testing/createTestServices';
import { answerTapTasks, readStoredProgress } from '../../testing/lessonActions';
import { pressControl, renderApp, TABLET_PORTRAIT } from '../../testing/renderApp';

const QUESTION_COUNT = 10;
const { hint: HINT } = buildTapTask();
const CATALOGUE = buildCataloguePack({
  courses: [
    buildCourse({ id: 'basics', title: 'Basics', level: 1, lessonIds: ['units'] }),
    buildCourse({ level: 2 }),
    buildCourse({ id: 'energy', title: 'Energy', level: 3, lessonIds: ['work'] }),
  ],
});

async function startFromTrail({ size = undefined } = {}) {
  const services = createTestServices({ packs: { catalogue: CATALOGUE } });
  await renderApp({ services, path: 'courses/motion', size });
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

async function openChat() {
  await pressControl('Ask Tawny');
  await pressControl('Skip it and chat');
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

describe('the owl in a placement question', () => {
  it('states the scoring rule before it opens the chat', async () => {
    await startFromTrail();

    await pressControl('Ask Tawny');

    expect(screen.getByText(/question counts as “I don’t know”/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your question')).toBeNull();
  });

  it('opens a chat without the question’s hint', async () => {
    await startFromTrail();

    await openChat();

    expect(screen.getByLabelText('Your question')).toBeOnTheScreen();
    expect(screen.queryByText(HINT)).toBeNull();
  });

  it('skips no lesson for correct answers that follow a chat', async () => {
    await startFromTrail();

    for (let index = 0; index < QUESTION_COUNT; index += 1) {
      await openChat();
      await pressControl('Close chat');
      await answerQuestions({ correctCount: 1, totalCount: 1 });
    }

    expect(await screen.findByText('Next: lesson 1 of 3')).toBeOnTheScreen();
  });

  it('counts correct answers that follow a declined chat', async () => {
    await startFromTrail();

    for (let index = 0; index < QUESTION_COUNT; index += 1) {
      await pressControl('Ask Tawny');
      await pressControl('Try on my own');
      await answerQuestions({ correctCount: 1, totalCount: 1 });
    }

    expect(await screen.findByText('The whole trail is lit')).toBeOnTheScreen();
  });

  it('reopens the chat without a second confirmation', async () => {
    await startFromTrail();
    await openChat();
    await pressControl('Close chat');

    await pressControl('Ask Tawny');

    expect(screen.getByLabelText('Your question')).toBeOnTheScreen();
  });

  it('closes the side panel at the next question', async () => {
    await startFromTrail({ size: TABLET_PORTRAIT });
    await openChat();

    await pressControl('Next');

    expect(screen.queryByLabelText('Chat with Tawny')).toBeNull();
  });

  it('closes a side panel that was open before the test', async () => {
    await renderApp({ path: 'courses/motion/placement', size: TABLET_PORTRAIT });
    await pressControl('Ask Tawny');

    await pressControl('Start the test');

    await screen.findByRole('button', { name: 'I don’t know' });
    expect(screen.queryByLabelText('Chat with Tawny')).toBeNull();
  });
});
