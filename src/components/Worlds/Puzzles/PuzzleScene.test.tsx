import { screen } from '@testing-library/react-native';

import { readBuiltPacks } from '../../../../dev/testing/builtContent';
import { recordAnnouncements } from '../../../testing/recordAnnouncements';
import { pressControl, restartApp } from '../../../testing/renderApp';
import { layOutStage, renderWorld } from '../../../testing/worldActions';

/** Opens the first queens puzzle and selects one cell in each row from the top. */
async function selectColumns(columns) {
  const services = await renderWorld('puzzles', { packs: readBuiltPacks('scene-puzzles') });
  await screen.findByText('First roost');
  await layOutStage();
  for (const [index, column] of columns.entries()) {
    await pressControl(new RegExp(`^Row ${index + 1}, column ${column},`));
  }
  return services;
}

describe('logic puzzles', () => {
  it('marks both queens of a conflict', async () => {
    await selectColumns([2, 3]);

    expect(screen.getAllByRole('button', { name: /clashes/ })).toHaveLength(2);
  });

  it('keeps the marks while another puzzle is open', async () => {
    await selectColumns([2]);

    await pressControl('Lanterns', 'radio');
    await pressControl('Owl roosts', 'radio');

    expect(
      screen.getByRole('button', { name: 'Row 1, column 2, garden 1, owl' }),
    ).toBeOnTheScreen();
  });

  it('keeps the marks of an unfinished puzzle after a restart', async () => {
    const services = await selectColumns([2]);

    await restartApp({ services, path: 'worlds/puzzles' });
    await screen.findByText('First roost');
    await layOutStage();

    expect(screen.getByRole('button', { name: /^Row 1, column 2, .*owl$/ })).toBeOnTheScreen();
  });

  it('keeps a puzzle solved after a restart', async () => {
    const services = await selectColumns([2, 4, 1, 3]);

    await restartApp({ services, path: 'worlds/puzzles' });

    expect(await screen.findByRole('radio', { name: 'Puzzle 1, solved' })).toBeOnTheScreen();
  });

  it('announces the cell that a hint changes', async () => {
    await selectColumns([2]);

    const announcements = await recordAnnouncements(() => pressControl('Give me a hint'));

    expect(announcements).toEqual(['Row 2, column 4 changed']);
  });

  it('announces a solution', async () => {
    await selectColumns([2, 4, 1]);

    const announcements = await recordAnnouncements(() => pressControl(/^Row 4, column 3,/));

    expect(announcements).toEqual(['Solved: First roost']);
  });
});
