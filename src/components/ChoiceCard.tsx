import type { Tint } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Glyph } from './Glyph';
import { IconTile } from './IconTile';
import type { IllustrationSource } from './Illustration';
import { useTheme } from '../context/ThemeContext';
import { useIsLargeText } from '../hooks/layout/useIsLargeText';
import { BRAND, RADIUS, SPACE } from '../theme';

interface ChoiceCardProps {
  icon: IllustrationSource | undefined;
  tint: Tint;
  title: string;
  detail: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** One option of a radio group. */
export function ChoiceCard({
  icon,
  tint,
  title,
  detail,
  isSelected,
  onSelect,
}: ChoiceCardProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}. ${detail}`}
      onPress={onSelect}
      style={[styles.card, { borderColor: isSelected ? BRAND.fill : colors.border }]}
    >
      {!isLargeText && <IconTile icon={icon} tint={tint} />}
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {detail}
        </AppText>
      </View>
      <Glyph
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? colors.brand : colors.textSecondary}
      />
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
    borderWidth: 1.5,
    borderRadius: RADIUS.lg,
  },
  texts: { flex: 1 },
});
