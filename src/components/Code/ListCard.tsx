import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Glyph } from '../Glyph';

interface ListCardProps {
  leading: ReactNode;
  title: string;
  caption?: string;
  onPress: () => void;
}

/** A project or a studio lesson in a list. */
export function ListCard({ leading, title, caption, onPress }: ListCardProps): ReactNode {
  return (
    <Card
      aria-label={caption ? `${title}, ${caption}` : title}
      onPress={onPress}
      style={styles.card}
    >
      {leading}
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        {caption !== undefined && (
          <AppText variant="caption" tone="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <Glyph name="chevron-forward" size={20} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
  },
  texts: { flex: 1 },
});
