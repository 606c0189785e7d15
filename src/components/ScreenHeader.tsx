import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';
import { HorizontalGradient } from './HorizontalGradient';
import { OwlButton } from './Owl/OwlButton';
import { useTheme } from '../context/ThemeContext';
import { useIsTabScreen } from '../hooks/layout/useIsTabScreen';
import { MAX_BAR_FONT_SCALE, SPACE } from '../theme';
import type { OwlTarget } from '../utils/tutor/owlTarget';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Controls at the end of the title row. */
  actions?: ReactNode;
  /** Puts the owl button into hint mode. */
  owlTarget?: OwlTarget;
  /** Content below the title row, such as a search field or a chip bar. */
  children?: ReactNode;
}

/** The pastel header. A tab screen has a large title; every other screen has back and owl buttons. */
export function ScreenHeader({
  title,
  subtitle,
  actions,
  owlTarget,
  children,
}: ScreenHeaderProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  return (
    <HorizontalGradient colors={colors.headerGradient} style={{ paddingTop: insets.top }}>
      <View style={[styles.row, isTabScreen && styles.tabRow]}>
        {!isTabScreen && (
          <GlyphButton glyph="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        )}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={isTabScreen ? 'title' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              tone="textSecondary"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
        {!isTabScreen && <OwlButton target={owlTarget} />}
      </View>
      {children}
    </HorizontalGradient>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
  },
  tabRow: { paddingLeft: SPACE.lg },
  titles: { flex: 1 },
});
