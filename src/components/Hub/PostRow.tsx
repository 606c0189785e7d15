import { useNavigation } from '@react-navigation/native';
import type { HubPost } from '@tawny/domain/hub';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PostIcon } from './PostIcon';
import { PostLabel } from './PostLabel';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';
import { SPACE } from '../../theme';
import { Card } from '../Card';
import { Glyph } from '../Glyph';
import { RichText } from '../RichText';

interface PostRowProps {
  post: HubPost;
}

export const PostRow = memo(function PostRow({ post }: PostRowProps): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={() => navigation.navigate('Post', { postId: post.id })} style={styles.row}>
      {!isLargeText && <PostIcon post={post} />}
      <View style={styles.texts}>
        <PostLabel post={post} />
        <RichText text={post.title} variant="label" />
      </View>
      <Glyph name="chevron-forward" size={18} />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
  },
  texts: { flex: 1, gap: 2 },
});
