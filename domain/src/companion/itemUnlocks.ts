import { LEVEL_ITEMS, type OwlItem, STARTER_ITEMS, SUPPORTER_ITEMS } from './owlItems';

const FIRST_UNLOCK_LEVEL = 2;

export function getUnlockedItems(level: number, { isSupporter = false } = {}): OwlItem[] {
  return [
    ...STARTER_ITEMS,
    ...LEVEL_ITEMS.filter((_item, index) => FIRST_UNLOCK_LEVEL + index <= level),
    ...(isSupporter ? SUPPORTER_ITEMS : []),
  ];
}

/** Returns the item that reaching `level` unlocks. */
export function getItemForLevel(level: number): OwlItem | undefined {
  return LEVEL_ITEMS[level - FIRST_UNLOCK_LEVEL];
}

export function getNextItem(currentLevel: number): OwlItem | undefined {
  return getItemForLevel(currentLevel + 1);
}

/** Returns undefined for starter and supporter items, which no level unlocks. */
export function getUnlockLevel(item: OwlItem): number | undefined {
  const index = LEVEL_ITEMS.findIndex(({ id }) => id === item.id);
  return index === -1 ? undefined : FIRST_UNLOCK_LEVEL + index;
}
