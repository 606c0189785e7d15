import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { renderAsync, screen } from '@testing-library/react-native';

import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import { OwlButton } from '../components/Owl/OwlButton';
import { ServicesContext } from '../context/ServicesContext';
import { loadStartupData } from '../context/startup';
import { StateProviders } from '../context/StateProviders';
import { createTestServices } from '../testing/createTestServices';
import { pressControl, renderApp } from '../testing/renderApp';

const Stack = createStackNavigator();

function throwRenderError() {
  throw new Error('injected render error');
}

/** A task calls `getLanguageTag` while it renders. */
async function openFailingScreen(serviceOverrides = {}) {
  const services = createTestServices({
    locale: { getLanguageTag: throwRenderError },
    ...serviceOverrides,
  });
  await renderApp({ services, path: 'courses/motion' });
  await pressControl('Lesson 1, available');
  await screen.findByText('Something went wrong');
}

describe('ScreenErrorBoundary', () => {
  // React logs every error that a boundary catches.
  beforeAll(() => {
    jest.spyOn(console, 'error').mockImplementation();
  });

  it('leads back to Home', async () => {
    await openFailingScreen();

    await pressControl('Back to Home');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('opens the owl', async () => {
    await openFailingScreen();

    await pressControl('Ask Tawny');

    expect(screen.getByLabelText('Your question')).toBeOnTheScreen();
  });

  it('restarts with the chat closed after the chat throws too', async () => {
    await openFailingScreen({ findOnDeviceModel: throwRenderError });
    await pressControl('Ask Tawny');

    await pressControl('Start again');

    expect(await screen.findByRole('button', { name: 'Lesson 1, available' })).toBeOnTheScreen();
  });

  it('keeps its action when the owl button is the component that throws', async () => {
    const services = createTestServices();
    const startupData = await loadStartupData(services);

    // `OwlButton` throws because this tree has no `OwlPanelContext`.
    await renderAsync(
      <ServicesContext value={services}>
        <StateProviders startupData={startupData}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Failing">
                {() => (
                  <ScreenErrorBoundary>
                    <OwlButton />
                  </ScreenErrorBoundary>
                )}
              </Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </StateProviders>
      </ServicesContext>,
    );

    expect(screen.getByRole('button', { name: 'Back to Home' })).toBeOnTheScreen();
  });
});
