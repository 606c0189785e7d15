import { createQuizTask } from '@tawny/domain/hub';
import type { HubPost } from '@tawny/domain/hub';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PostLabel } from './PostLabel';
import { PostLessonLink } from './PostLessonLink';
import { PostQuiz } from './PostQuiz';
import { MIN_TOUCH_SIZE, SPACE } from '../../theme';
import type { PostTextSize } from '../../utils/hub/feedLayout';
import { AppText } from '../AppText';
import { RichText } from '../RichText';

const TEXT_SIZES = {
  small: { title: 'heading', body: 'smallProse', padding: SPACE.lg },
  medium: { title: 'title', body: 'smallProse', padding: SPACE.lg },
  large: { title: 'title', body: 'prose', padding: SPACE.xl },
} as const;

interface PostTextProps {
  post: HubPost;
  size: PostTextSize;
}

export function PostText({ post, size }: PostTextProps): ReactNode {
  const { title, body, padding } = TEXT_SIZES[size];
  const task = createQuizTask(post);
  // A question is longer than a title, and shares the card with its options.
  const titleVariant = task && size !== 'large' ? 'heading' : title;
  return (
    <View style={{ paddingHorizontal: padding, paddingVertical: padding - SPACE.lg }}>
      <View style={styles.labelRow}>
        <View style={styles.label}>
          <PostLabel post={post} />
        </View>
        {post.lessonId !== undefined && <PostLessonLink lessonId={post.lessonId} />}
      </View>
      <View style={styles.texts}>
        <RichText role="heading" text={post.title} variant={titleVariant} />
        {task ? (
          <PostQuiz post={post} task={task} textVariant={body} />
        ) : (
          <RichText text={post.body} variant={body} />
        )}
        {post.aiGenerated && (
          <AppText variant="caption" tone="textSecondary">
            Written on request and not checked. It can contain mistakes.
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
  label: { flexShrink: 1, paddingVertical: 6 },
  texts: { gap: SPACE.sm, paddingBottom: SPACE.md },
});
