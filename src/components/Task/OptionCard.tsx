import type { Icon } from '@tawny/domain/content';
import { stripInlineMarkup } from '@tawny/domain/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getOptionColors } from './optionColors';
import type { OptionColors } from './optionColors';
import { StatusMark } from './StatusMark';
import { useTheme } from '../../context/ThemeContext';
import { FONT_FAMILY, RADIUS, SPACE } from '../../theme';
import type { CheckedAnswer } from '../../utils/lesson/lessonSession';
import { AppText } from '../AppText';
import { Illustration } from '../Illustration';
import { RichText } from '../RichText';
import { Touchable } from '../Touchable';
import type { TouchableProps } from '../Touchable';

interface OptionCardProps extends Omit<TouchableProps, 'children'> {
  text: string;
  /** A second, smaller line. */
  detail?: string;
  /** State that is only drawn, such as a position or a link, in words for screen readers. */
  spokenState?: string;
  icon?: Icon;
  /** A row has the icon before the text. A tile centres the text below the icon. */
  layout?: 'row' | 'tile' | 'smallTile';
  isSelected: boolean;
  status: CheckedAnswer['status'] | undefined;
  hasStatusMark?: boolean;
  /** Replaces the colours that follow from `isSelected` and `status`. */
  customColors?: OptionColors;
}

export function OptionCard({
  text,
  detail,
  spokenState,
  icon,
  layout = 'row',
  isSelected,
  status,
  hasStatusMark = true,
  customColors,
  style,
  ...touchableProps
}: OptionCardProps): ReactNode {
  const { colors } = useTheme();
  const { color, ...cardColors } = customColors ?? getOptionColors(colors, status, isSelected);
  const isRow = layout === 'row';
  return (
    <Touchable
      aria-label={[stripInlineMarkup(text), detail, spokenState, status].filter(Boolean).join(', ')}
      style={[styles.card, styles[layout], cardColors, style]}
      {...touchableProps}
    >
      <Illustration icon={icon} size={layout === 'tile' ? 44 : 32} />
      <View style={styles.texts}>
        <RichText
          text={text}
          variant="smallProse"
          isCentered={!isRow}
          style={[layout === 'smallTile' ? styles.smallText : styles.text, { color }]}
        />
        {detail !== undefined && (
          <AppText variant="caption" tone="textSecondary" isCentered={!isRow}>
            {detail}
          </AppText>
        )}
      </View>
      {status && hasStatusMark && <StatusMark status={status} style={styles.mark} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 58, alignItems: 'center', borderWidth: 2, borderRadius: RADIUS.md },
  row: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  tile: { justifyContent: 'center', gap: SPACE.sm, padding: SPACE.md },
  smallTile: { justifyContent: 'center', gap: SPACE.xs, padding: SPACE.sm },
  texts: { flexShrink: 1, maxWidth: '100%' },
  text: { fontFamily: FONT_FAMILY.proseBold },
  smallText: { fontFamily: FONT_FAMILY.proseBold, fontSize: 14, lineHeight: 19 },
  mark: { position: 'absolute', top: -SPACE.sm, right: -SPACE.xs },
});
