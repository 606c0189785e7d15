import { applyOwlItem, LEVEL_ITEMS, OWL_SLOTS } from '@tawny/domain/companion';
import type { OwlItem, OwlSlot } from '@tawny/domain/companion';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LevelSummary } from './LevelSummary';
import { OptionRow } from './OptionRow';
import { OwlItemTile } from './OwlItemTile';
import { useLayout } from '../../context/LayoutContext';
import { useTheme } from '../../context/ThemeContext';
import { useHasTwoColumns } from '../../hooks/layout/useHasTwoColumns';
import { useOwlAppearance } from '../../hooks/owl/useOwlAppearance';
import { useOwnedItems } from '../../hooks/owl/useOwnedItems';
import { useWearItem } from '../../hooks/owl/useWearItem';
import { MAX_READING_WIDTH, RADIUS, SPACE } from '../../theme';
import { Chip } from '../Chip';
import { HorizontalGradient } from '../HorizontalGradient';

const SLOT_NAMES: Record<OwlSlot, string> = {
  plumage: 'Plumage',
  eyes: 'Eyes',
  hat: 'Hat',
  glasses: 'Glasses',
  outfit: 'Outfit',
};

/** The owned items, then the locked ones in unlock order. */
function listItems(slot: OwlSlot, ownedItems: OwlItem[]): OwlItem[] {
  return [...new Set([...ownedItems, ...LEVEL_ITEMS])].filter((item) => item.slot === slot);
}

export function OwlEditor(): ReactNode {
  const { colors } = useTheme();
  const appearance = useOwlAppearance();
  const ownedItems = useOwnedItems();
  const wearItem = useWearItem();
  const [selectedSlot, setSelectedSlot] = useState<OwlSlot>('plumage');
  const isWide = useHasTwoColumns();
  const isWrapping = useLayout().contentWidth >= MAX_READING_WIDTH;
  return (
    <View style={[styles.editor, isWide && styles.columns]}>
      <HorizontalGradient
        colors={colors.headerGradient}
        style={isWide ? styles.previewColumn : styles.previewBanner}
      >
        <LevelSummary />
      </HorizontalGradient>
      <View style={[styles.options, isWide && styles.optionsColumn]}>
        <OptionRow role="tablist" label="Item categories" isWrapping={isWrapping}>
          {OWL_SLOTS.map((slot) => (
            <Chip
              key={slot}
              role="tab"
              label={SLOT_NAMES[slot]}
              aria-selected={slot === selectedSlot}
              isHighlighted={slot === selectedSlot}
              onPress={() => setSelectedSlot(slot)}
            />
          ))}
        </OptionRow>
        <OptionRow
          key={selectedSlot}
          role="radiogroup"
          label={SLOT_NAMES[selectedSlot]}
          isWrapping={isWrapping}
        >
          {listItems(selectedSlot, ownedItems).map((item) => (
            <OwlItemTile
              key={item.id}
              item={item}
              appearance={applyOwlItem(appearance, item)}
              isWorn={appearance[item.slot] === item.id}
              isOwned={ownedItems.includes(item)}
              onPress={() => wearItem(item)}
            />
          ))}
        </OptionRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACE.lg },
  columns: { flexDirection: 'row' },
  // Reaches the screen's edges, where it continues the header's gradient.
  previewBanner: { marginTop: -SPACE.lg, marginHorizontal: -SPACE.lg, paddingBottom: SPACE.lg },
  previewColumn: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: SPACE.lg,
    borderRadius: RADIUS.lg,
  },
  options: { gap: SPACE.sm },
  optionsColumn: { flex: 2.2 },
});
