import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { RADIUS } from '../../theme';
import { Illustration } from '../Illustration';
import type { IllustrationSource } from '../Illustration';

/** Both are relative to the parent's height. */
const ICON_SIZE_RATIO = 0.5;
const RING_DIAMETER_RATIOS = [0.75, 1.1, 1.5];

interface SubjectEmblemProps {
  icon: IllustrationSource | undefined;
}

/** A subject's icon inside concentric rings. Fills its parent and scales with it. */
export function SubjectEmblem({ icon }: SubjectEmblemProps): ReactNode {
  const { colors } = useTheme();
  const [height, setHeight] = useState(0);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.emblem]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {RING_DIAMETER_RATIOS.map((ratio) => (
        <View
          key={ratio}
          style={[
            styles.ring,
            { width: height * ratio, height: height * ratio, backgroundColor: colors.card },
          ]}
        />
      ))}
      {height > 0 && <Illustration icon={icon} size={height * ICON_SIZE_RATIO} />}
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: RADIUS.pill, opacity: 0.28 },
});
