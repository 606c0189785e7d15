import type { GrowthStage } from '../progress';
import type { OwlItem, OwlItemId, OwlSlot } from './owlItems';

type OwlItemSelection = { [Slot in OwlSlot]: OwlItemId<Slot> };

export interface OwlAppearance extends OwlItemSelection {
  growthStage: GrowthStage;
}

export const DEFAULT_OWL_APPEARANCE: OwlAppearance = {
  plumage: 'plumage-tawny',
  eyes: 'eyes-amber',
  hat: 'hat-none',
  glasses: 'glasses-none',
  outfit: 'outfit-none',
  growthStage: 'chick',
};

export function applyOwlItem(appearance: OwlAppearance, item: OwlItem): OwlAppearance {
  return { ...appearance, [item.slot]: item.id };
}
