import { screen, waitFor } from '@testing-library/react-native';

import { buildRunEvents, STUDIO_PACKS } from './testing/studioFixtures';
import { createSignedInServices } from '../../testing/createSignedInServices';
import { createTestServices } from '../../testing/createTestServices';
import { pressControl, renderApp, restartApp } from '../../testing/renderApp';

const STEPS = [1, 2].map((line) => ({
  line,
  commandName: 'move',
  pose: { x: line, y: 0, heading: 1 },
}));

async function runLevel(ending, services = createTestServices({ packs: STUDIO_PACKS })) {
  services.webViewHost.runEvents = buildRunEvents('', { trace: { steps: STEPS, ending } });
  await renderApp({ services, path: 'adventure/adventure-1' });
  await pressControl('Run');
  await screen.findByRole('button', { name: 'Skip' });
  return services;
}

describe('an adventure level', () => {
  it('moves the owl one step at a time, with the line of each step highlighted', async () => {
    const { webViewHost } = await runLevel('goal');

    for (const { line, pose } of STEPS) {
      await waitFor(() => expect(webViewHost.highlight).toEqual({ line, kind: 'current' }));
      expect(screen.getByLabelText(new RegExp(`row 1, column ${pose.x + 1}`))).toBeOnTheScreen();
    }
  });

  it.each([
    ['goal', 'Home safe!'],
    ['waterAhead', 'Your owl can’t walk on water'],
    [undefined, 'Your code ended before the nest.'],
  ])('explains the ending %s', async (ending, expectedText) => {
    await runLevel(ending);

    await pressControl('Skip');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('syncs a solved level even if the app closes during the animation', async () => {
    const services = await runLevel('goal', createSignedInServices({ packs: STUDIO_PACKS }));
    const uploadedRecords = [];
    services.apiTransport.handlers['GET /sync'] = () => ({
      records: [],
      cursor: '0',
      hasMore: false,
    });
    services.apiTransport.handlers['PUT /sync'] = ({ body }) => {
      uploadedRecords.push(...body.records);
      return body;
    };

    await restartApp({ services });

    await waitFor(() =>
      expect(uploadedRecords).toContainEqual(
        expect.objectContaining({ type: 'exercise', key: 'adventure-1' }),
      ),
    );
  });
});
