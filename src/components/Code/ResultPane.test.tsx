import { screen } from '@testing-library/react-native';

import { buildRunEvents, STUDIO_PACKS } from '../../screens/Code/testing/studioFixtures';
import { createTestServices } from '../../testing/createTestServices';
import { recordAnnouncements } from '../../testing/recordAnnouncements';
import { pressControl, renderApp } from '../../testing/renderApp';

describe('ResultPane', () => {
  it('does not announce the verdict again on a jump to the end', async () => {
    const services = createTestServices({ packs: STUDIO_PACKS });
    services.webViewHost.runEvents = buildRunEvents('Hoot\n'.repeat(1000), {
      status: 'inputRequired',
    });
    await renderApp({ services, path: 'code/languages/python' });
    await pressControl('Hello');
    await pressControl('Run');
    await screen.findByRole('button', { name: 'Add input' });

    const announcements = await recordAnnouncements(() => pressControl('Jump to the end'));

    expect(announcements).toEqual([]);
  });
});
