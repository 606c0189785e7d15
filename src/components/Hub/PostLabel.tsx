import type { HubPost } from '@tawny/domain/hub';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePostSubject } from './usePostSubject';
import { useTheme } from '../../context/ThemeContext';
import { RADIUS, SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';

interface PostLabelProps {
  post: HubPost;
}

/** Every view of a post includes this, so that a generated post is never shown without its label. */
export function PostLabel({ post }: PostLabelProps): ReactNode {
  const { series, quiz, aiGenerated } = post;
  const { colors } = useTheme();
  const parts = [
    usePostSubject(post).name,
    series && `${series.title}, ${series.partNumber}\u00a0of\u00a0${series.partCount}`,
    quiz && 'Quiz',
  ];
  return (
    <View style={styles.row}>
      <AppText variant="overline" tone="brand" style={styles.text}>
        {parts.filter(Boolean).join(' · ')}
      </AppText>
      {aiGenerated && (
        <View style={[styles.badge, { backgroundColor: colors.tints.purple }]}>
          <Glyph name="sparkles" size={13} color={colors.text} />
          <AppText variant="smallLabel">AI-generated</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  text: { flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
  },
});
