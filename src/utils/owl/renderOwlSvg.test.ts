import {
  applyOwlItem,
  DEFAULT_OWL_APPEARANCE,
  OWL_ITEMS,
  OWL_SLOTS,
} from '@tawny/domain/companion';

import { CLOSED_LIDS, EYE_WHITES } from './parts/face';
import { STAGES } from './parts/stages';
import { renderOwlSvg } from './renderOwlSvg';

const GROWTH_STAGES = ['chick', 'young', 'adult', 'wise'] as const;

describe('renderOwlSvg', () => {
  it.each(OWL_SLOTS)('renders a different picture for each %s item', (slot) => {
    const items = OWL_ITEMS.filter((item) => item.slot === slot);

    const pictures = items.map((item) => renderOwlSvg(applyOwlItem(DEFAULT_OWL_APPEARANCE, item)));

    expect(new Set(pictures).size).toBe(items.length);
  });

  it('renders a different picture for each growth stage', () => {
    const pictures = GROWTH_STAGES.map((growthStage) =>
      renderOwlSvg({ ...DEFAULT_OWL_APPEARANCE, growthStage }),
    );

    expect(new Set(pictures).size).toBe(GROWTH_STAGES.length);
  });

  it('renders open eyes by default', () => {
    const svg = renderOwlSvg(DEFAULT_OWL_APPEARANCE);

    expect(svg).toContain(EYE_WHITES.path);
    expect(svg).not.toContain(CLOSED_LIDS.path);
  });

  it('renders closed eyes when celebrating', () => {
    const svg = renderOwlSvg(DEFAULT_OWL_APPEARANCE, 'celebrating');

    expect(svg).toContain(CLOSED_LIDS.path);
    expect(svg).not.toContain(EYE_WHITES.path);
  });

  it.each([
    ['chick', 'hat-none', true],
    ['chick', 'hat-beanie', false],
    ['adult', 'hat-beanie', true],
  ] as const)('sets tuft visibility for stage %s with %s to %s', (growthStage, hat, expected) => {
    const svg = renderOwlSvg({ ...DEFAULT_OWL_APPEARANCE, growthStage, hat });

    expect(svg.includes(STAGES[growthStage].tuftsPath)).toBe(expected);
  });
});
