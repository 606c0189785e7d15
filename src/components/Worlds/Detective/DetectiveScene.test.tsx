import { screen } from '@testing-library/react-native';

import { readBuiltPacks } from '../../../../dev/testing/builtContent';
import { pressControl, restartApp } from '../../../testing/renderApp';
import { layOutStage, renderWorld } from '../../../testing/worldActions';

const packs = readBuiltPacks('scene-case');
const { title, clues, verdict, proof } = packs['scene-case-scorched-table'];

async function openCase() {
  const services = await renderWorld('detective', { packs });
  await layOutStage();
  await pressControl(title);
  return services;
}

async function openVerdict() {
  const services = await openCase();
  for (let remainingCount = clues.length; remainingCount > 0; remainingCount--) {
    await pressControl(`Show me a clue (${remainingCount} left)`);
  }
  await pressControl('Solve the case');
  return services;
}

async function presentClue(name) {
  await pressControl(verdict.answer);
  await pressControl(name, 'radio');
  await pressControl('Present this clue');
}

describe('the knowledge detective', () => {
  it('does not mount the end of a long case list', async () => {
    const cases = Array.from({ length: 100 }, (_value, index) => ({
      id: `case-${index}`,
      title: `Case ${index}`,
    }));
    await renderWorld('detective', { packs: { 'scene-cases': { cases } } });

    await layOutStage();

    expect(await screen.findByRole('button', { name: 'Case 0' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Case 99' })).not.toBeOnTheScreen();
  });

  it('explains a wrong verdict', async () => {
    const wrongOption = verdict.options.find(({ feedback }) => feedback);
    await openVerdict();

    await pressControl(wrongOption.text);

    expect(screen.getByText(wrongOption.feedback)).toBeOnTheScreen();
  });

  it('gives a hint for a clue that is not the proof', async () => {
    await openVerdict();

    await presentClue('Candle');

    expect(screen.getByRole('alert')).toHaveTextContent(proof.hint, { exact: false });
  });

  it('keeps a case solved after a restart', async () => {
    const services = await openVerdict();
    await presentClue(proof.clue);

    await restartApp({ services, path: 'worlds/detective' });
    await layOutStage();

    expect(await screen.findByRole('button', { name: `${title}, solved` })).toBeOnTheScreen();
  });

  it('resumes an unfinished case after a restart', async () => {
    const services = await openVerdict();

    await restartApp({ services, path: 'worlds/detective' });
    await layOutStage();
    await pressControl(title);

    expect(await screen.findByRole('button', { name: verdict.answer })).toBeOnTheScreen();
  });

  it('starts a solved case from the beginning', async () => {
    await openVerdict();
    await presentClue(proof.clue);
    await pressControl('Choose another case');
    await layOutStage();

    await pressControl(`${title}, solved`);

    expect(await screen.findByText(`Show me a clue (${clues.length} left)`)).toBeOnTheScreen();
  });

  it('goes back from a case to the list', async () => {
    await openCase();

    await pressControl('Back');
    await layOutStage();

    expect(await screen.findByText(/cases solved/)).toBeOnTheScreen();
  });
});
