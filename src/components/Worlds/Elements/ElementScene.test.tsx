import { fireEventAsync, screen } from '@testing-library/react-native';

import { layOutStage, readBuiltPacks, renderWorld } from '../../../testing/worldActions';

describe('the periodic table', () => {
  it('colours by phase when the temperature changes', async () => {
    await renderWorld('elements', { packs: readBuiltPacks('scene-elements') });
    const slider = await screen.findByLabelText('Temperature');
    await layOutStage();

    await fireEventAsync(slider, 'valueChange', 0);

    expect(screen.getByText('1 liquid')).toBeOnTheScreen();
  });
});
