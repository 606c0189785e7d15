import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { LearnerOwl } from '../components/Owl/LearnerOwl';
import { useTheme } from '../context/ThemeContext';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../theme';
import { TabButton } from './TabButton';
import { TAB_ITEMS } from './tabItems';
import type { TabRoutes } from './types';

const COMPACT_WIDTH = 88;
const EXPANDED_WIDTH = 216;
const EXPANDED_MIN_WINDOW_WIDTH = 1100;

export function getSidebarWidth(windowWidth: number): number {
  return windowWidth >= EXPANDED_MIN_WINDOW_WIDTH ? EXPANDED_WIDTH : COMPACT_WIDTH;
}

interface SidebarProps {
  width: number;
  selectedTabName: string;
  onSelect: (tabName: keyof TabRoutes) => void;
}

export function Sidebar({ width, selectedTabName, onSelect }: SidebarProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isExpanded = width === EXPANDED_WIDTH;
  return (
    <View
      style={[
        styles.sidebar,
        { width, paddingTop: insets.top, backgroundColor: colors.card, borderColor: colors.border },
      ]}
    >
      <View style={[styles.brand, !isExpanded && styles.compactBrand]}>
        <LearnerOwl size={44} />
        {isExpanded && (
          <AppText variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            Tawny
          </AppText>
        )}
      </View>
      <View role="tablist" style={styles.tabs}>
        {TAB_ITEMS.map((item) => (
          <TabButton
            key={item.name}
            item={item}
            isSelected={item.name === selectedTabName}
            isInline={isExpanded}
            onPress={() => onSelect(item.name)}
            style={[
              styles.tab,
              item.name === selectedTabName && { backgroundColor: colors.brandSoft },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: { paddingHorizontal: SPACE.sm, borderRightWidth: 1 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xl },
  compactBrand: { justifyContent: 'center' },
  tabs: { gap: SPACE.xs },
  tab: { borderRadius: RADIUS.sm },
});
