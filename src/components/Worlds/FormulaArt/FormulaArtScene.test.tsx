import { screen } from '@testing-library/react-native';

import { readBuiltPacks } from '../../../../dev/testing/builtContent';
import { moveSlider } from '../../../testing/moveSlider';
import { pressControl } from '../../../testing/renderApp';
import { layOutStage, renderWorld } from '../../../testing/worldActions';

async function openFormulaArt() {
  const services = await renderWorld('formula-art', { packs: readBuiltPacks('scene-formula-art') });
  await screen.findByLabelText('Stride d');
  await layOutStage();
  return services;
}

describe('formula art', () => {
  it('keeps separate values for sliders of the same name in different families', async () => {
    await openFormulaArt();
    await moveSlider('Stride d', 29);

    await pressControl('Rolling wheel', 'radio');

    expect(screen.getByLabelText(/^Rolling wheel with d = 33,/)).toBeOnTheScreen();
  });

  it('shows a message when sharing fails', async () => {
    const { sharing } = await openFormulaArt();
    sharing.shareView = () => Promise.reject(new Error('capture failed'));

    await pressControl('Share image');

    expect(await screen.findByText('The image couldn’t be shared. Try again.')).toBeOnTheScreen();
  });
});
