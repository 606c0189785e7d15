import type { Subject } from '@tawny/domain/content';
import { listDoneLessonIds } from '@tawny/domain/training';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalogue } from '../../context/ContentContext';
import { useTheme } from '../../context/ThemeContext';
import { useProgress } from '../../hooks/progress/useProgress';
import { RADIUS, SPACE } from '../../theme';
import { formatCount } from '../../utils/text/formatCount';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Glyph } from '../Glyph';
import { HorizontalGradient } from '../HorizontalGradient';
import { IconTile } from '../IconTile';

interface SubjectFilterCardProps {
  subject: Subject;
  isSelected: boolean;
  onToggle: () => void;
}

export function SubjectFilterCard({
  subject,
  isSelected,
  onToggle,
}: SubjectFilterCardProps): ReactNode {
  const { colors } = useTheme();
  const catalogue = useCatalogue();
  const doneCount = listDoneLessonIds(catalogue, useProgress(), [subject.id]).length;
  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      aria-label={subject.name}
      onPress={onToggle}
      style={styles.card}
    >
      <HorizontalGradient
        colors={[isSelected ? colors.tints[subject.tint] : colors.card, colors.card]}
        style={styles.row}
      >
        <IconTile icon={catalogue.icons[subject.icon]} tint={subject.tint} size={44} />
        <View style={styles.texts}>
          <AppText variant="label">{subject.name}</AppText>
          <AppText variant="caption" tone="textSecondary">
            {formatCount(doneCount, 'lesson')} done
          </AppText>
        </View>
        <Glyph
          name={isSelected ? 'checkbox' : 'square-outline'}
          size={24}
          color={isSelected ? colors.brand : colors.textSecondary}
        />
      </HorizontalGradient>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
  },
  texts: { flex: 1 },
});
