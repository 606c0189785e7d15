import { useIsFocused, useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WorldAbout } from './WorldAbout';
import { useWorld } from '../../context/WorldContext';
import { MAX_BAR_FONT_SCALE, SPACE, WORLD_COLORS } from '../../theme';
import { AppText } from '../AppText';
import { GlyphButton } from '../GlyphButton';
import { OwlButton } from '../Owl/OwlButton';
import { Sheet } from '../Sheet';

export const SCENE_HEADER_HEIGHT = 60;

interface SceneHeaderProps {
  actions?: ReactNode;
}

export function SceneHeader({ actions }: SceneHeaderProps): ReactNode {
  const world = useWorld();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const [isAboutOpen, setIsAboutOpen] = useState(false);
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <LinearGradient
        colors={WORLD_COLORS.headerScrim}
        locations={[0, 0.7, 1]}
        style={styles.scrim}
      />
      <View style={styles.row}>
        <GlyphButton glyph="chevron-back" label="Back" onPress={() => navigation.goBack()} />
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {world.title}
        </AppText>
        {actions}
        <GlyphButton
          glyph="information-circle-outline"
          label="About this world"
          onPress={() => setIsAboutOpen(true)}
        />
        <OwlButton />
      </View>
      <Sheet
        title={world.title}
        isVisible={isAboutOpen && isFocused}
        onClose={() => setIsAboutOpen(false)}
      >
        <WorldAbout />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: -SPACE.sm,
    pointerEvents: 'none',
  },
  row: {
    height: SCENE_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
  },
  // Two lines fit `SCENE_HEADER_HEIGHT` at `MAX_BAR_FONT_SCALE`.
  title: { flex: 1, marginLeft: SPACE.xs, lineHeight: 23 },
});
