import { shuffleOptions } from '@tawny/domain/grading';
import { createQuizTask } from '@tawny/domain/hub';
import type { HubPost } from '@tawny/domain/hub';
import { hashText } from '@tawny/domain/random';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { PostLabel } from './PostLabel';
import { PostPicture } from './PostPicture';
import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme';
import { getPictureAspectRatio } from '../../utils/hub/getPictureAspectRatio';
import { AppText } from '../AppText';
import { HorizontalGradient } from '../HorizontalGradient';
import { LearnerOwl } from '../Owl/LearnerOwl';
import { RichText } from '../RichText';

interface ShareCardProps {
  post: HubPost;
  ref: Ref<View>;
}

/** A quiz is shared with its options and without its answer. */
function formatBody(post: HubPost): string {
  const task = createQuizTask(post);
  return task
    ? shuffleOptions(task, hashText(post.id))
        .map((option) => `○  ${option}`)
        .join('\n')
    : post.body;
}

/** The view that is captured as the shared image. */
export function ShareCard({ post, ref }: ShareCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      ref={ref}
      testID="share-card"
      collapsable={false}
      style={{ backgroundColor: colors.card }}
    >
      <View style={{ aspectRatio: getPictureAspectRatio(post) }}>
        <PostPicture post={post} />
      </View>
      <View style={styles.texts}>
        <PostLabel post={post} />
        <RichText text={post.title} variant="title" />
        <RichText text={formatBody(post)} variant="smallProse" />
      </View>
      <HorizontalGradient colors={colors.headerGradient} style={styles.footer}>
        <LearnerOwl size={40} />
        <AppText variant="heading" tone="brand">
          Tawny
        </AppText>
        <AppText variant="caption" tone="textSecondary" style={styles.tagline}>
          Learn a little every day
        </AppText>
      </HorizontalGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { gap: SPACE.sm, padding: SPACE.lg },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.sm,
    paddingRight: SPACE.lg,
  },
  tagline: { flex: 1, textAlign: 'right' },
});
