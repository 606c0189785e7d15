import { buildLibraryPacks } from '@tawny/domain/testing';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeApiTransport } from '../../../../dev/apiTransport.fake';
import { readBuiltPacks } from '../../../../dev/testing/builtContent';
import { pressControl, restartApp } from '../../../testing/renderApp';
import { layOutStage, renderWorld } from '../../../testing/worldActions';

const QUESTION = 'Why is the sky so blue?';
const { catalogue, 'lesson-index': lessonIndex } = buildLibraryPacks();
const packs = { catalogue, 'lesson-index': lessonIndex, ...readBuiltPacks('scene-rabbit-hole') };

async function askQuestion(handleRequest) {
  const apiTransport = createFakeApiTransport({ 'POST /owl': handleRequest });
  const services = await renderWorld('rabbit-hole', { packs, apiTransport });
  await fireEventAsync.changeText(await screen.findByLabelText('Your first question'), QUESTION);
  await layOutStage();
  await pressControl('Dig in');
  return services;
}

async function startTrail() {
  let replyCount = 0;
  const services = await askQuestion(() => ({
    text: `Answer ${++replyCount}`,
    lessonIds: [],
    followUpTopics: ['Sunsets'],
  }));
  await screen.findByText('Answer 1');
  return services;
}

describe('Rabbit hole', () => {
  it('offers three topics when the reply has one', async () => {
    await startTrail();

    expect(screen.getAllByRole('button', { name: /^Explore: / })).toHaveLength(3);
  });

  it('shows the saved answer of an earlier step', async () => {
    await startTrail();
    await pressControl('Explore: Sunsets');
    await screen.findByText('Answer 2');

    await pressControl(`Step 1: ${QUESTION}`);

    expect(await screen.findByText('Answer 1')).toBeOnTheScreen();
  });

  it('reopens a trail after a restart', async () => {
    const services = await startTrail();
    await restartApp({ services, path: 'worlds/rabbit-hole' });

    await pressControl(`Open trail: ${QUESTION}`);

    expect(await screen.findByText('Answer 1')).toBeOnTheScreen();
  });

  it('deletes a trail after confirmation', async () => {
    await startTrail();
    await pressControl('New question and saved trails');
    await pressControl(`Delete trail: ${QUESTION}`);

    await pressControl('Delete');

    expect(screen.queryByText('Your trails')).not.toBeOnTheScreen();
  });

  it('shows the connection message and related lessons without a model', async () => {
    await askQuestion(undefined);

    expect(await screen.findByText('The owl needs a connection')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /Scattering of light/ })).toBeOnTheScreen();
  });
});
