import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { chamberStyles } from './chamberStyles';
import { SPACE } from '../../../theme';
import { AppText } from '../../AppText';
import { Touchable } from '../../Touchable';

const CHAMBER_WIDTH = 230;

interface TopicChamberProps {
  topic: string;
  depth: number;
  imageUri: string | undefined;
  centerX: number;
  isSelected: boolean;
  onPress: () => void;
}

export function TopicChamber({
  topic,
  depth,
  imageUri,
  centerX,
  isSelected,
  onPress,
}: TopicChamberProps): ReactNode {
  return (
    <Touchable
      aria-label={`Step ${depth}: ${topic}`}
      onPress={onPress}
      style={[
        chamberStyles.chamber,
        styles.row,
        { marginLeft: centerX - CHAMBER_WIDTH / 2 },
        isSelected && chamberStyles.selected,
      ]}
    >
      <Image source={{ uri: imageUri }} style={styles.picture} />
      <AppText variant="smallLabel" numberOfLines={3} style={styles.topic}>
        {topic}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    width: CHAMBER_WIDTH,
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  picture: { width: 56, height: 56 },
  topic: { flex: 1 },
});
