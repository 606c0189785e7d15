import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { PostActionRow } from '../../components/Hub/PostActionRow';
import { PostLoader } from '../../components/Hub/PostLoader';
import { PostPicture } from '../../components/Hub/PostPicture';
import { PostText } from '../../components/Hub/PostText';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { useLayout } from '../../context/LayoutContext';
import type { ScreenProps } from '../../navigation/types';
import { RADIUS } from '../../theme';
import { getPictureAspectRatio } from '../../utils/hub/getPictureAspectRatio';

export function PostScreen({ route }: ScreenProps<'Post'>): ReactNode {
  const { isTablet } = useLayout();
  return (
    <Screen>
      <ScreenHeader title="Post" />
      <ScreenScroll isNarrow isShort>
        <PostLoader postId={route.params.postId}>
          {(post) => (
            <Card style={styles.card}>
              <View style={{ aspectRatio: getPictureAspectRatio(post) }}>
                <PostPicture post={post} />
              </View>
              <PostText post={post} size={isTablet ? 'large' : 'medium'} />
              <PostActionRow post={post} />
            </Card>
          )}
        </PostLoader>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderRadius: RADIUS.lg, overflow: 'hidden' },
});
