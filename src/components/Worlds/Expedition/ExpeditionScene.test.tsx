import { screen } from '@testing-library/react-native';

import { readBuiltPack } from '../../../../dev/testing/builtContent';
import { recordAnnouncements } from '../../../testing/recordAnnouncements';
import { pressControl } from '../../../testing/renderApp';
import { layOutStage, renderWorld } from '../../../testing/worldActions';

async function openExpedition(id) {
  const pack = readBuiltPack(`expedition-${id}`);
  await renderWorld('expedition', { packs: { 'expedition-expedition': pack } });
  await screen.findByRole('button', { name: 'Next discovery' });
  await layOutStage();
}

describe('Expedition', () => {
  it('shows the fact of a pressed discovery', async () => {
    await openExpedition('deep-sea');

    await pressControl('Clownfish, 5 m deep');

    expect(screen.getByText(/anemone/)).toBeOnTheScreen();
  });

  it('starts an upward expedition with the read-outs of its lowest position', async () => {
    await openExpedition('atmosphere');

    expect(screen.getByLabelText('Pressure: 1013 hPa')).toBeOnTheScreen();
  });

  it('offers no previous discovery at the start', async () => {
    await openExpedition('deep-sea');

    expect(screen.getByRole('button', { name: 'Previous discovery' })).toBeDisabled();
  });

  it('announces the next discovery', async () => {
    await openExpedition('deep-sea');

    const announcements = await recordAnnouncements(() => pressControl('Next discovery'));

    expect(announcements).toEqual([expect.stringMatching(/^Clownfish, 5 m deep\. .*anemone/)]);
  });
});
