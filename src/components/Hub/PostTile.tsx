import { useNavigation } from '@react-navigation/native';
import type { HubPost } from '@tawny/domain/hub';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PostLabel } from './PostLabel';
import { PostPicture } from './PostPicture';
import { SPACE } from '../../theme';
import { Card } from '../Card';
import { RichText } from '../RichText';

interface PostTileProps {
  post: HubPost;
}

export const PostTile = memo(function PostTile({ post }: PostTileProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Post', { postId: post.id })} style={styles.tile}>
      <View aria-hidden style={styles.picture}>
        <PostPicture post={post} />
      </View>
      <View style={styles.texts}>
        <PostLabel post={post} />
        <RichText text={post.title} variant="heading" />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  picture: { aspectRatio: 1.6 },
  texts: { gap: SPACE.xs, padding: SPACE.lg },
});
