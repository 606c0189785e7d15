import { screen } from '@testing-library/react-native';

import { readBuiltPacks } from '../../../../dev/testing/builtContent';
import { advanceTime } from '../../../testing/advanceTime';
import { moveSlider } from '../../../testing/moveSlider';
import { recordAnnouncements } from '../../../testing/recordAnnouncements';
import { pressControl } from '../../../testing/renderApp';
import { renderWorld } from '../../../testing/worldActions';

async function openLife() {
  await renderWorld('life', { packs: readBuiltPacks('scene-life') });
  await screen.findByLabelText('Speed');
}

async function readGeneration() {
  await advanceTime(500);
  return Number(screen.getByLabelText(/^Generation: /).props['aria-label'].split(': ')[1]);
}

describe('the Game of Life', () => {
  it('advances one generation for each step while paused', async () => {
    await openLife();
    await pressControl('Pause');
    const pausedGeneration = await readGeneration();

    await pressControl('Step');

    expect(await readGeneration()).toBe(pausedGeneration + 1);
  });

  it('announces nothing while it plays', async () => {
    await openLife();

    const announcements = await recordAnnouncements(() => moveSlider('Speed', 1));

    expect(announcements).toEqual([]);
  });

  it('announces only the last of several quick steps', async () => {
    await openLife();
    await pressControl('Clear');

    const announcements = await recordAnnouncements(async () => {
      await pressControl('Step');
      await advanceTime(250);
      await pressControl('Step');
    });

    expect(announcements).toEqual(['Generation 2, Alive 0']);
  });
});
