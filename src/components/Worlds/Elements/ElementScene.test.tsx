import { screen } from '@testing-library/react-native';

import { readBuiltPacks } from '../../../../dev/testing/builtContent';
import { moveSlider } from '../../../testing/moveSlider';
import { layOutStage, renderWorld } from '../../../testing/worldActions';

describe('the periodic table', () => {
  it('colours by phase when the temperature changes', async () => {
    await renderWorld('elements', { packs: readBuiltPacks('scene-elements') });
    await screen.findByLabelText('Temperature');
    await layOutStage();

    await moveSlider('Temperature', 0);

    expect(screen.getByText('1 liquid')).toBeOnTheScreen();
  });
});
