import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';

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
  return (
    <Card style={styles.card}>
      {picture}
      <View style={styles.texts}>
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
  texts: { flexGrow: 1, flexBasis: 120, gap: SPACE.xs },
});
