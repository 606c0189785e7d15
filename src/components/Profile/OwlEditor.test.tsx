import { buildProgress, buildTapTask } from '@tawny/domain/testing';
import { screen } from '@testing-library/react-native';

import { answerTapTasks, openTask } from '../../testing/lessonActions';
import { pressControl, renderApp, restartApp } from '../../testing/renderApp';

async function passLesson(xp) {
  const services = await openTask(buildTapTask(), { stores: { progress: buildProgress({ xp }) } });
  await answerTapTasks({ correctCount: 1 });
  return services;
}

describe('OwlEditor', () => {
  it('keeps a chosen item through a restart', async () => {
    const services = await renderApp({ path: 'profile' });
    await pressControl('Snowy feathers', 'radio');

    await restartApp({ services, path: 'profile' });

    expect(screen.getByRole('radio', { name: 'Snowy feathers' })).toBeChecked();
  });

  it('disables a locked item and names its level', async () => {
    await renderApp({ path: 'profile' });

    await pressControl('Hat', 'tab');

    expect(screen.getByRole('radio', { name: 'Party hat, unlocks at level 2' })).toBeDisabled();
  });

  it('hides supporter items', async () => {
    await renderApp({ path: 'profile' });

    expect(screen.queryByRole('radio', { name: /Golden feathers/ })).toBeNull();
  });
});

describe('items on the end screen', () => {
  it('acceptance check 12: reaching 200 XP gives level 3 and one new item', async () => {
    await passLesson(190);

    expect(screen.getByText('You reached level 3')).toBeOnTheScreen();
    expect(screen.getByText(/^New: /)).toHaveTextContent('New: Bow tie');
  });

  it('selects the new item in the editor with "Wear it"', async () => {
    const services = await passLesson(190);

    await pressControl('Wear it');
    await restartApp({ services, path: 'profile' });
    await pressControl('Outfit', 'tab');

    expect(screen.getByRole('radio', { name: 'Bow tie' })).toBeChecked();
  });

  it('names the next item when the level is unchanged', async () => {
    await passLesson(0);

    expect(screen.getByText('Next: Party hat')).toBeOnTheScreen();
  });
});
