import type { Mismatch } from '@tawny/domain/studio';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OutputBlockView } from './OutputBlockView';
import { SPACE } from '../../theme';
import { splitOutput } from '../../utils/studio/splitOutput';
import { AppText } from '../AppText';
import { Card } from '../Card';

interface MismatchViewProps {
  mismatch: Mismatch;
}

export function MismatchView({
  mismatch: { label, expected, actual },
}: MismatchViewProps): ReactNode {
  const sides = [
    { title: 'Expected', tone: 'correct', blocks: splitOutput([expected]) },
    { title: 'Yours', tone: 'incorrect', blocks: splitOutput([actual]) },
  ] as const;
  return (
    <Card style={styles.card}>
      {label !== undefined && <AppText variant="smallLabel">{label}</AppText>}
      <View style={styles.sides}>
        {sides.map(({ title, tone, blocks: [firstBlock, secondBlock] }) => (
          <View key={title} role="group" aria-label={title} style={styles.side}>
            <AppText variant="overline" tone={tone}>
              {title}
            </AppText>
            {firstBlock ? (
              <OutputBlockView block={firstBlock} />
            ) : (
              <AppText variant="caption" tone="textSecondary">
                Nothing
              </AppText>
            )}
            {secondBlock && <AppText tone="textSecondary">…</AppText>}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, padding: SPACE.md },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  // The sides stack when their content is too wide for one row.
  side: { flexGrow: 1, minWidth: '45%', maxWidth: '100%', gap: SPACE.xs },
});
