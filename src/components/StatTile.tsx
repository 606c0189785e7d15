import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, SPACE } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Illustration } from './Illustration';
import type { IllustrationSource } from './Illustration';

interface StatTileProps {
  icon: IllustrationSource;
  value: string;
  unit: string;
}

/** One of several equal tiles in a row. */
export function StatTile({ icon, value, unit }: StatTileProps): ReactNode {
  return (
    <Card accessible role="group" aria-label={`${value} ${unit}`} style={styles.tile}>
      <Illustration icon={icon} size={28} />
      <AppText variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {value}
      </AppText>
      <AppText variant="caption" tone="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {unit}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: SPACE.xs, paddingVertical: SPACE.md },
});
