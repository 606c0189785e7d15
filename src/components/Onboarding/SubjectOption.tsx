import type { Subject } from '@tawny/domain/content';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalogue } from '../../context/ContentContext';
import { useLayout } from '../../context/LayoutContext';
import { useTheme } from '../../context/ThemeContext';
import { BRAND, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Glyph } from '../Glyph';
import { IconTile } from '../IconTile';

interface SubjectOptionProps {
  subject: Subject;
  isSelected: boolean;
  onToggle: () => void;
}

export function SubjectOption({ subject, isSelected, onToggle }: SubjectOptionProps): ReactNode {
  const { colors } = useTheme();
  const { isTablet } = useLayout();
  const { icons } = useCatalogue();
  const cardColors = isSelected
    ? { borderColor: BRAND.fill, backgroundColor: colors.brandSoft }
    : { borderColor: colors.card };
  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      aria-label={subject.name}
      onPress={onToggle}
      style={[styles.card, cardColors]}
    >
      <IconTile icon={icons[subject.icon]} tint={subject.tint} size={isTablet ? 64 : 52} />
      <View style={!isTablet && styles.name}>
        <AppText variant={isTablet ? 'label' : 'smallLabel'} isCentered>
          {subject.name}
        </AppText>
      </View>
      {isSelected && (
        <View style={styles.checkMark}>
          <Glyph name="checkmark-circle" size={22} color={colors.brand} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    paddingBottom: SPACE.md,
    borderWidth: 2,
  },
  name: { flexGrow: 1, justifyContent: 'center' },
  checkMark: { position: 'absolute', top: 2, right: 2 },
});
