import trophy from '@iconify-icons/fluent-emoji-flat/trophy';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';

export function CatalogueCompleteCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Tabs', { screen: 'Learn' })} style={styles.card}>
      <IconTile icon={trophy} tint="amber" />
      <View style={styles.details}>
        <AppText variant="label">You’ve finished every lesson</AppText>
        <AppText variant="caption" tone="textSecondary">
          Pick a favourite and play it again.
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    borderRadius: RADIUS.lg,
  },
  details: { flex: 1 },
});
