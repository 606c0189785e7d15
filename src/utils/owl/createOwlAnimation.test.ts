import { applyOwlItem, DEFAULT_OWL_APPEARANCE, OWL_ITEMS } from '@tawny/domain/companion';

import { createOwlAnimation } from './createOwlAnimation';

describe('createOwlAnimation', () => {
  it.each(OWL_ITEMS)('encodes $id with finite numbers only', (item) => {
    const animation = createOwlAnimation(applyOwlItem(DEFAULT_OWL_APPEARANCE, item), 'idle');

    // JSON.stringify writes NaN and Infinity as null.
    expect(JSON.stringify(animation)).not.toContain('null');
  });

  it('uses only groups, paths, fills, strokes and transforms', () => {
    const json = JSON.stringify(createOwlAnimation(DEFAULT_OWL_APPEARANCE, 'celebrating'));

    const itemTypes = new Set(json.match(/(?<="ty":")\w+/g));

    expect(itemTypes).toEqual(new Set(['gr', 'sh', 'fl', 'st', 'tr']));
  });

  it('writes ty as the first key of every item, for the Android parser', () => {
    const json = JSON.stringify(createOwlAnimation(DEFAULT_OWL_APPEARANCE, 'idle'));

    expect(json).not.toContain(',"ty":');
  });
});
