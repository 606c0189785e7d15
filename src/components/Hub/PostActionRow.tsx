import { useNavigation } from '@react-navigation/native';
import type { HubPost } from '@tawny/domain/hub';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PostAction } from './PostAction';
import { useTheme } from '../../context/ThemeContext';
import { usePostFlag } from '../../hooks/hub/usePostFlag';
import { LIKE_COLORS, SPACE } from '../../theme';
import { GlyphButton } from '../GlyphButton';

interface PostActionRowProps {
  post: HubPost;
  /** In the feed, the tap alternative to a swipe. */
  onNext?: () => void;
}

export function PostActionRow({ post, onNext }: PostActionRowProps): ReactNode {
  const { scheme, colors } = useTheme();
  const navigation = useNavigation();
  const [isLiked, setIsLiked] = usePostFlag(post, 'liked');
  const [isSaved, setIsSaved] = usePostFlag(post, 'saved');
  return (
    <View style={[styles.row, { borderColor: colors.track }]}>
      <PostAction
        glyph={isLiked ? 'heart' : 'heart-outline'}
        label={isLiked ? 'Liked' : 'Like'}
        color={isLiked ? LIKE_COLORS[scheme] : colors.textSecondary}
        onPress={() => setIsLiked(!isLiked)}
      />
      <PostAction
        glyph={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? 'Saved' : 'Save'}
        color={isSaved ? colors.brand : colors.textSecondary}
        onPress={() => setIsSaved(!isSaved)}
      />
      <PostAction
        glyph="share-outline"
        label="Share"
        color={colors.textSecondary}
        onPress={() => navigation.navigate('SharePost', { postId: post.id })}
      />
      {onNext && (
        <GlyphButton
          glyph="chevron-down"
          label="Next post"
          color={colors.textSecondary}
          onPress={onNext}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
