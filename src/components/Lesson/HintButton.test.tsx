import { buildGapTask } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { checkTypedAnswer } from '../../testing/lessonActions';
import { createOwlServices, listOwlRequests } from '../../testing/owlActions';
import { pressControl, renderApp, TABLET_PORTRAIT } from '../../testing/renderApp';

const { hint: HINT } = buildGapTask();
const LEAK = 'Chlorophylls make them green.';
const LEAKING_CLOUD = { handleCloudRequest: () => ({ text: LEAK, lessonIds: [] }) };

function openGapTask({ size = undefined, ...options } = {}) {
  return renderApp({ services: createOwlServices(options), path: 'lessons/leaves', size });
}

describe('HintButton', () => {
  it.each([
    ['cloud', LEAKING_CLOUD],
    ['on-device', { createDeviceReply: () => LEAK }],
  ])('acceptance check 5: replaces a %s hint that contains the answer', async (_, options) => {
    await openGapTask(options);
    await pressControl('Hint');

    await pressControl('I’m still stuck');

    expect(screen.getAllByText(HINT)).toHaveLength(2);
    expect(screen.queryByText(/chlorophyll/i)).toBeNull();
  });

  it('sends the ids of the step and no lesson text', async () => {
    const services = await openGapTask(LEAKING_CLOUD);
    await pressControl('Hint');

    await pressControl('Where do I start?');

    expect(listOwlRequests(services)[0].body).toEqual({
      context: 'lesson',
      lessonId: 'leaves',
      stepId: 'gap-task',
      isChecked: false,
      messages: [{ role: 'user', text: 'Where do I start?' }],
    });
  });

  it('repeats the prompt that the chat covers on a phone', async () => {
    await openGapTask();

    await pressControl('Hint');

    expect(screen.getByText(buildGapTask().prompt)).toBeOnTheScreen();
  });

  it('lets the owl explain after the check', async () => {
    await openGapTask(LEAKING_CLOUD);
    await screen.findByRole('button', { name: 'Hint' });
    await checkTypedAnswer('water');

    await pressControl('Ask');
    await pressControl('Why is that?');

    expect(await screen.findByText(LEAK)).toBeOnTheScreen();
  });

  it('keeps the chat beside the lesson on a tablet, following the step', async () => {
    await openGapTask({ size: TABLET_PORTRAIT });
    await pressControl('Hint');

    await checkTypedAnswer('chlorophyll');
    await pressControl('Continue');

    expect(screen.getByRole('button', { name: 'Explain it another way' })).toBeOnTheScreen();
    expect(screen.queryByText(HINT)).toBeNull();
  });
});
