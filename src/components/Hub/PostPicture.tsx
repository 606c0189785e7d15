import type { HubPost } from '@tawny/domain/hub';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IllustrationNote } from './IllustrationNote';
import { SceneImage } from './SceneImage';
import { SubjectEmblem } from './SubjectEmblem';
import { usePostSubject } from './usePostSubject';
import { useTheme } from '../../context/ThemeContext';
import { SPACE } from '../../theme';
import { FigureLayer } from '../Media/FigureLayer';

interface PostPictureProps {
  post: HubPost;
}

/** Fills its parent. A generated post has no picture of its own, and shows its subject's icon. */
export function PostPicture({ post }: PostPictureProps): ReactNode {
  const { colors } = useTheme();
  const { tint, icon } = usePostSubject(post);
  if (post.figure) {
    return (
      <View accessible role="img" aria-label={post.figure.alt} style={styles.figure}>
        <FigureLayer svg={post.figure.svg} />
      </View>
    );
  }
  return (
    <View style={[styles.picture, { backgroundColor: colors.tints[tint] }]}>
      {post.scene ? (
        <>
          <SceneImage scene={post.scene} />
          <IllustrationNote scene={post.scene} />
        </>
      ) : (
        <SubjectEmblem icon={icon} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flex: 1, margin: SPACE.sm },
  picture: { flex: 1, overflow: 'hidden' },
});
