import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../testing/createTestServices';
import { renderApp } from '../../testing/renderApp';

describe('a code screen whose pack is invalid', () => {
  it.each(['code/languages/python', 'code/lessons/python-1', 'adventure/adventure-1'])(
    'keeps the back button at %s',
    async (path) => {
      const services = createTestServices({ packs: { studio: {}, adventure: {} } });

      await renderApp({ services, path });

      await screen.findByText('This didn’t open');
      expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
    },
  );
});
