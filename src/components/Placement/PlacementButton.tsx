import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MAX_BAR_FONT_SCALE, RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

interface PlacementButtonProps {
  courseId: string;
}

/** Narrower than a `Chip`, so that a phone's header has room for the course title. */
export function PlacementButton({ courseId }: PlacementButtonProps): ReactNode {
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Placement', { courseId })} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors.brandSoft, borderColor: colors.brand }]}>
        <AppText
          variant="smallLabel"
          tone="brand"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          Placement test
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: { padding: SPACE.sm, borderWidth: 1, borderRadius: RADIUS.pill },
  label: { fontSize: 13, lineHeight: 17 },
});
