import { screen } from '@testing-library/react-native';

import { createLearnerServices } from '../../testing/createLearnerServices';
import { pressControl, renderApp, restartApp } from '../../testing/renderApp';

const PATH = 'settings/subjects';

describe('SubjectSettingsScreen', () => {
  it('changes the lessons that Home offers', async () => {
    await renderApp({
      services: createLearnerServices({ settings: { selectedSubjectIds: ['physics'] } }),
      path: PATH,
    });

    await pressControl('Physics', 'checkbox');
    await pressControl('Music', 'checkbox');
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /^Start: The beat/ })).toBeOnTheScreen();
  });

  it('keeps the selection after a restart', async () => {
    const services = await renderApp({ services: createLearnerServices(), path: PATH });
    await pressControl('Music', 'checkbox');

    await restartApp({ services, path: PATH });

    expect(screen.getByRole('checkbox', { name: 'Music' })).toBeChecked();
  });
});
