import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../testing/createTestServices';
import { pressControl, renderApp } from '../../testing/renderApp';

const CREDIT = { name: 'Nunito', summary: 'A font', paragraphs: ['Its licence text.'] };

describe('AboutScreen', () => {
  it('opens from Settings and shows the version of the build', async () => {
    await renderApp({ path: 'settings', services: createTestServices({ appVersion: '2.3.4' }) });

    await pressControl(/About Tawny/);

    expect(await screen.findByText(/Version 2\.3\.4/)).toBeOnTheScreen();
  });

  it('leads to the licence text of a credit', async () => {
    const credits = { sections: [{ title: 'Fonts', credits: [CREDIT] }] };
    await renderApp({ path: 'about', services: createTestServices({ packs: { credits } }) });

    await pressControl(/Credits and licences/);
    await pressControl(/Nunito/);

    expect(screen.getByText('Its licence text.')).toBeOnTheScreen();
  });
});
