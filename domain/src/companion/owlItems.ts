export const OWL_SLOTS = ['plumage', 'eyes', 'hat', 'glasses', 'outfit'] as const;

export type OwlSlot = (typeof OWL_SLOTS)[number];

interface OwlItemDefinition {
  /** Stored and synced, so it never changes. */
  id: string;
  slot: OwlSlot;
  name: string;
}

export const STARTER_ITEMS = [
  { id: 'plumage-tawny', slot: 'plumage', name: 'Tawny feathers' },
  { id: 'plumage-snowy', slot: 'plumage', name: 'Snowy feathers' },
  { id: 'plumage-ash', slot: 'plumage', name: 'Ash feathers' },
  { id: 'eyes-amber', slot: 'eyes', name: 'Amber eyes' },
  { id: 'eyes-button', slot: 'eyes', name: 'Button eyes' },
  { id: 'eyes-sky', slot: 'eyes', name: 'Sky-blue eyes' },
  { id: 'hat-none', slot: 'hat', name: 'No hat' },
  { id: 'hat-sprout', slot: 'hat', name: 'Little sprout' },
  { id: 'hat-bow', slot: 'hat', name: 'Ribbon bow' },
  { id: 'glasses-none', slot: 'glasses', name: 'No glasses' },
  { id: 'glasses-round', slot: 'glasses', name: 'Round glasses' },
  { id: 'outfit-none', slot: 'outfit', name: 'No outfit' },
  { id: 'outfit-scarf', slot: 'outfit', name: 'Red scarf' },
  { id: 'outfit-bandana', slot: 'outfit', name: 'Bandana' },
] as const satisfies readonly OwlItemDefinition[];

/**
 * One item per level-up, in unlock order from level 2. Append only: ownership is derived from the
 * level, so inserting or reordering would lock items that learners already own.
 */
export const LEVEL_ITEMS = [
  { id: 'hat-party', slot: 'hat', name: 'Party hat' },
  { id: 'outfit-bow-tie', slot: 'outfit', name: 'Bow tie' },
  { id: 'plumage-forest', slot: 'plumage', name: 'Forest feathers' },
  { id: 'glasses-sun', slot: 'glasses', name: 'Sunglasses' },
  { id: 'hat-beanie', slot: 'hat', name: 'Wool beanie' },
  { id: 'eyes-emerald', slot: 'eyes', name: 'Emerald eyes' },
  { id: 'outfit-jumper', slot: 'outfit', name: 'Cosy jumper' },
  { id: 'plumage-rose', slot: 'plumage', name: 'Rose feathers' },
  { id: 'hat-explorer', slot: 'hat', name: 'Explorer’s hat' },
  { id: 'glasses-goggles', slot: 'glasses', name: 'Lab goggles' },
  { id: 'outfit-lab-coat', slot: 'outfit', name: 'Lab coat' },
  { id: 'eyes-violet', slot: 'eyes', name: 'Violet lashes' },
  { id: 'plumage-barn', slot: 'plumage', name: 'Barn owl feathers' },
  { id: 'hat-beret', slot: 'hat', name: 'Painter’s beret' },
  { id: 'glasses-cat-eye', slot: 'glasses', name: 'Cat-eye glasses' },
  { id: 'outfit-dungarees', slot: 'outfit', name: 'Dungarees' },
  { id: 'hat-flowers', slot: 'hat', name: 'Flower crown' },
  { id: 'eyes-hearts', slot: 'eyes', name: 'Heart eyes' },
  { id: 'hat-graduate', slot: 'hat', name: 'Graduation cap' },
  { id: 'plumage-twilight', slot: 'plumage', name: 'Twilight feathers' },
  { id: 'glasses-cinema', slot: 'glasses', name: '3D glasses' },
  { id: 'outfit-spacesuit', slot: 'outfit', name: 'Spacesuit' },
  { id: 'plumage-kingfisher', slot: 'plumage', name: 'Kingfisher feathers' },
  { id: 'hat-top', slot: 'hat', name: 'Top hat' },
  { id: 'glasses-monocle', slot: 'glasses', name: 'Monocle' },
  { id: 'eyes-stars', slot: 'eyes', name: 'Starry eyes' },
  { id: 'plumage-midnight', slot: 'plumage', name: 'Midnight feathers' },
  { id: 'hat-wizard', slot: 'hat', name: 'Wizard’s hat' },
  { id: 'outfit-medal', slot: 'outfit', name: 'Gold medal' },
] as const satisfies readonly OwlItemDefinition[];

export const SUPPORTER_ITEMS = [
  { id: 'plumage-golden', slot: 'plumage', name: 'Golden feathers' },
  { id: 'eyes-galaxy', slot: 'eyes', name: 'Galaxy eyes' },
  { id: 'hat-crown', slot: 'hat', name: 'Royal crown' },
  { id: 'glasses-hearts', slot: 'glasses', name: 'Heart glasses' },
  { id: 'outfit-robe', slot: 'outfit', name: 'Royal robe' },
] as const satisfies readonly OwlItemDefinition[];

export const OWL_ITEMS = [...STARTER_ITEMS, ...LEVEL_ITEMS, ...SUPPORTER_ITEMS] as const;

export type OwlItem = (typeof OWL_ITEMS)[number];

export type OwlItemId<Slot extends OwlSlot = OwlSlot> = Extract<OwlItem, { slot: Slot }>['id'];
