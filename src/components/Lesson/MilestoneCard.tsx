import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';

/** At the default text size. With less width the texts wrap below the picture. */
const MIN_TEXT_WIDTH = 120;

interface MilestoneCardProps {
  picture: ReactNode;
  overline: string;
  title: string;
  action?: { label: string; onPress: () => void };
  /** Content below the title. */
  children?: ReactNode;
}

export function MilestoneCard({
  picture,
  overline,
  title,
  action,
  children,
}: MilestoneCardProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      {picture}
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="overline" tone="brand">
          {overline}
        </AppText>
        <AppText variant="label">{title}</AppText>
        {children}
      </View>
      {action && <Chip {...action} isHighlighted />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: SPACE.xs },
});
