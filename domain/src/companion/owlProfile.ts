import { z } from 'zod';

import { getGrowthStage } from '../progress';
import { putRecord, recordValueSchema } from '../records';
import { applyOwlItem, DEFAULT_OWL_APPEARANCE, type OwlAppearance } from './owlAppearance';
import type { OwlItem } from './owlItems';

export const owlProfileSchema = z.object({
  /** By `OwlSlot`. A slot has a record only after the learner has chosen an item for it. */
  owlSlots: z.record(z.string(), recordValueSchema.extend({ itemId: z.string() })),
});

export type OwlProfile = z.infer<typeof owlProfileSchema>;

export function wearItem(profile: OwlProfile, item: OwlItem, now: Date): OwlProfile {
  return { ...profile, owlSlots: putRecord(profile.owlSlots, item.slot, { itemId: item.id }, now) };
}

/** A slot whose stored item is unknown or not among `ownedItems` shows the default. */
export function getOwlAppearance(
  { owlSlots }: OwlProfile,
  level: number,
  ownedItems: OwlItem[],
): OwlAppearance {
  return ownedItems
    .filter(({ id, slot }) => owlSlots[slot]?.itemId === id)
    .reduce(applyOwlItem, { ...DEFAULT_OWL_APPEARANCE, growthStage: getGrowthStage(level) });
}
