import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../testing/createTestServices';
import { renderApp } from '../../testing/renderApp';

const PATHS = ['code/languages/python', 'code/lessons/python-1', 'adventure/adventure-1'];

describe('a code screen whose pack is loading', () => {
  it.each(PATHS)('keeps the back button at %s', async (path) => {
    const services = createTestServices({ packs: { studio: {}, adventure: {} } });
    const { readPackText } = services.bundledContent;
    services.bundledContent.readPackText = (packId) =>
      packId === 'catalogue' ? readPackText(packId) : new Promise(() => undefined);

    await renderApp({ services, path });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });
});

describe('a code screen whose pack is invalid', () => {
  it.each(PATHS)('keeps the back button at %s', async (path) => {
    const services = createTestServices({ packs: { studio: {}, adventure: {} } });

    await renderApp({ services, path });

    await screen.findByText('This didn’t open');
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  });
});
