import type { Credit } from '@tawny/domain/credits';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Glyph } from '../Glyph';
import { Touchable } from '../Touchable';

interface CreditRowProps {
  credit: Credit;
}

export function CreditRow({ credit }: CreditRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.labels}>
          <AppText variant="label">{credit.name}</AppText>
          <AppText variant="caption" tone="textSecondary">
            {credit.summary}
          </AppText>
        </View>
        <Glyph name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {isExpanded &&
        credit.paragraphs.map((paragraph, index) => (
          <AppText key={index} variant="caption" selectable style={styles.paragraph}>
            {paragraph}
          </AppText>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.sm, paddingVertical: 0 },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  labels: { flex: 1 },
  paragraph: { marginBottom: SPACE.md },
});
