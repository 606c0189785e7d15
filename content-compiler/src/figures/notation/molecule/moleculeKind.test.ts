import { describe, expect, it } from 'vitest';

import { inspectDiagram } from '../../testing/inspectDiagram';

describe('molecule', () => {
  it('shows every atom of a small molecule', async () => {
    const { texts } = await inspectDiagram({ molecule: 'Water: O' });

    expect(texts).toEqual(['O', 'H', 'H', 'Water']);
  });

  it('omits the carbons of a larger molecule', async () => {
    const { texts } = await inspectDiagram({ molecule: 'CC(=O)C' });

    expect(texts).toEqual(['O']);
  });

  it('shows charges', async () => {
    const { texts } = await inspectDiagram({ molecule: '[Ca+2]' });

    expect(texts).toEqual(['Ca²⁺']);
  });

  it('writes a charge on the side away from the bond', async () => {
    const { texts } = await inspectDiagram({ molecule: '[O-]CCCC[O-]' });

    expect(new Set(texts)).toEqual(new Set(['⁻O', 'O⁻']));
  });

  it('draws enantiomers differently', async () => {
    const first = await inspectDiagram({ molecule: 'C[C@H](N)C(=O)O' });
    const second = await inspectDiagram({ molecule: 'C[C@@H](N)C(=O)O' });

    expect(first.svg).not.toBe(second.svg);
  });

  it('quotes invalid SMILES', async () => {
    await expect(inspectDiagram({ molecule: 'C1CC' })).rejects.toThrow('invalid SMILES "C1CC"');
  });
});
