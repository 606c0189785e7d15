import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createLearnerServices } from '../../testing/createLearnerServices';
import {
  pressControl,
  renderApp,
  resizeWindow,
  restartApp,
  TABLET_LANDSCAPE,
} from '../../testing/renderApp';

async function openSubjectPicker() {
  const services = await renderApp({
    services: createLearnerServices({ settings: { isOnboarded: false } }),
  });
  await pressControl('Continue without account');
  return services;
}

describe('Onboarding', () => {
  it('acceptance check 1: after skipping sign-in, the trail has lesson 1 available and the rest locked', async () => {
    const services = createLearnerServices();
    services.keyValueStore.items.clear();
    await renderApp({ services });

    await pressControl('Continue without account');
    await pressControl('Choose later');
    await pressControl('Learn', 'tab');
    await pressControl(/^Physics,/);
    await pressControl(/^Motion and forces,/);

    expect(await screen.findByRole('button', { name: 'Lesson 1, available' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Lesson 2, locked' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Lesson 3, locked' })).toBeOnTheScreen();
  });

  it('leads to Home with the first lesson of each selected subject', async () => {
    await openSubjectPicker();

    await pressControl('History', 'checkbox');
    await pressControl('Music', 'checkbox');
    await pressControl('Start learning');

    expect(await screen.findByRole('button', { name: /The Nile/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /The beat/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Lesson 1/ })).not.toBeOnTheScreen();
  });

  it('deselects a subject on the second press', async () => {
    await openSubjectPicker();

    await pressControl('Music', 'checkbox');
    await pressControl('Music', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Music' })).not.toBeChecked();
  });

  it('keeps the selection when the window is resized', async () => {
    await openSubjectPicker();
    await pressControl('Music', 'checkbox');

    await resizeWindow(TABLET_LANDSCAPE);

    expect(screen.getByRole('checkbox', { name: 'Music' })).toBeChecked();
  });

  it('returns to the welcome on a hardware back press', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openSubjectPicker();

    await act(async () => addEventListener.mock.calls.findLast(([, listener]) => listener()));

    expect(
      await screen.findByRole('button', { name: 'Continue without account' }),
    ).toBeOnTheScreen();
  });

  it('is not shown again after a restart', async () => {
    const services = await openSubjectPicker();
    await pressControl('Choose later');

    await restartApp({ services });

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
