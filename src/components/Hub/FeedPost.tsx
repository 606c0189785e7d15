import { useNavigation } from '@react-navigation/native';
import type { HubPost } from '@tawny/domain/hub';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClippedText } from './ClippedText';
import { DoubleTapLike } from './DoubleTapLike';
import { PostActionRow } from './PostActionRow';
import { PostPicture } from './PostPicture';
import { PostText } from './PostText';
import type { FeedLayout } from '../../utils/hub/feedLayout';

const MIN_SCENE_HEIGHT = 72;
/** Below this fraction of its authored size, a figure's labels are illegible. */
const MIN_FIGURE_SCALE = 0.85;
const MAX_FIGURE_PAGE_FRACTION = 0.4;

interface FeedPostProps {
  post: HubPost;
  layout: FeedLayout;
  onNext: () => void;
}

/** The picture takes the space that the text leaves: above it, or beside it on a wide page. */
export const FeedPost = memo(function FeedPost({ post, layout, onNext }: FeedPostProps): ReactNode {
  const navigation = useNavigation();
  const { hasTwoColumns, pageHeight, textSize } = layout;
  const minHeight = post.figure
    ? Math.min(post.figure.height * MIN_FIGURE_SCALE, pageHeight * MAX_FIGURE_PAGE_FRACTION)
    : MIN_SCENE_HEIGHT;
  // A small page has room for a quiz's options and explanation only without its scene.
  const hasPicture = !(textSize === 'small' && post.quiz && !post.figure);
  const isTextCentered = hasTwoColumns || !hasPicture;
  return (
    <View role="article" style={[styles.post, hasTwoColumns && styles.columns]}>
      {hasPicture && (
        <View style={[styles.picture, { minHeight }]}>
          <PostPicture post={post} />
          <DoubleTapLike post={post} />
        </View>
      )}
      <View style={isTextCentered ? styles.filling : styles.shrinking}>
        <View style={isTextCentered ? styles.filling : styles.shrinking}>
          <ClippedText onShowAll={() => navigation.navigate('Post', { postId: post.id })}>
            <PostText post={post} size={textSize} />
          </ClippedText>
        </View>
        <PostActionRow post={post} onNext={onNext} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  post: { flex: 1 },
  columns: { flexDirection: 'row' },
  picture: { flex: 1.35 },
  filling: { flex: 1, justifyContent: 'center' },
  shrinking: { flexShrink: 1 },
});
