import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../context/LayoutContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { BRAND, PALETTES, RADIUS, SPACE } from '../../theme';
import { GlyphButton } from '../GlyphButton';
import { GradientOwlButton } from '../Owl/GradientOwlButton';
import { LearnerOwl } from '../Owl/LearnerOwl';
import { Screen } from '../Screen';

const OWL_HEIGHT_RATIO = 0.22;
/** Sizes are relative to the owl's. The opaque circle separates brown plumage from the gradient. */
const HALOS = [
  { sizeRatio: 2.7, color: BRAND.heroCircle },
  { sizeRatio: 1.9, color: BRAND.heroCircle },
  { sizeRatio: 1.25, color: PALETTES.light.tints.orange },
];
const MAX_SHEET_WIDTH = 460;

interface SignInLayoutProps {
  onClose: () => void;
  children: ReactNode;
}

/** A form sheet over the brand gradient. The owl is hidden with the keyboard or large text. */
export function SignInLayout({ onClose, children }: SignInLayoutProps): ReactNode {
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const owlSize = useWindowDimensions().height * OWL_HEIGHT_RATIO;
  const bottomInset = isTablet || isKeyboardVisible ? 0 : insets.bottom;
  return (
    <Screen hasDarkTop>
      <LinearGradient colors={BRAND.heroGradient} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, { paddingTop: insets.top + SPACE.sm }]}>
          <GlyphButton glyph="close" label="Close" color={BRAND.onGradient} onPress={onClose} />
        </View>
        <View style={[styles.body, isTablet && styles.tabletBody]}>
          {!isKeyboardVisible && (isTablet || !isLargeText) && (
            <View style={styles.hero}>
              {HALOS.map(({ sizeRatio, color }) => (
                <View
                  key={sizeRatio}
                  style={[styles.halo, { width: owlSize * sizeRatio, backgroundColor: color }]}
                />
              ))}
              <LearnerOwl size={owlSize} />
            </View>
          )}
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.sheet, isTablet && styles.tabletSheet, { backgroundColor: colors.card }]}
            contentContainerStyle={[styles.form, { paddingBottom: bottomInset + SPACE.xl }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <GradientOwlButton />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  header: { alignItems: 'flex-start', paddingHorizontal: SPACE.sm },
  body: { flex: 1, justifyContent: 'flex-end' },
  tabletBody: { justifyContent: 'center', paddingBottom: SPACE.xxl },
  hero: { alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADIUS.pill,
    transform: [{ translateY: SPACE.xxl }],
    pointerEvents: 'none',
  },
  sheet: { flexGrow: 0, borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  tabletSheet: {
    width: MAX_SHEET_WIDTH,
    maxWidth: '100%',
    alignSelf: 'center',
    borderRadius: RADIUS.lg,
  },
  form: { gap: SPACE.lg, padding: SPACE.xl },
});
