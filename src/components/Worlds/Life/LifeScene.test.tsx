import { screen } from '@testing-library/react-native';

import { readBuiltPacks } from '../../../../dev/testing/builtContent';
import { advanceTime } from '../../../testing/advanceTime';
import { pressControl } from '../../../testing/renderApp';
import { renderWorld } from '../../../testing/worldActions';

async function readGeneration() {
  await advanceTime(500);
  return Number(screen.getByLabelText(/^Generation: /).props['aria-label'].split(': ')[1]);
}

describe('the Game of Life', () => {
  it('advances one generation for each step while paused', async () => {
    await renderWorld('life', { packs: readBuiltPacks('scene-life') });
    await pressControl('Pause');
    const pausedGeneration = await readGeneration();

    await pressControl('Step');

    expect(await readGeneration()).toBe(pausedGeneration + 1);
  });
});
