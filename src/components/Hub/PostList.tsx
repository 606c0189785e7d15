import type { HubPost } from '@tawny/domain/hub';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PostRow } from './PostRow';
import { PostTile } from './PostTile';
import { useLayout } from '../../context/LayoutContext';
import { useScrollBottomPadding } from '../../hooks/layout/useScrollBottomPadding';
import { SPACE } from '../../theme';

const MIN_COLUMN_WIDTH = 300;
/** A row of tiles draws several SVG scenes, so fewer rows are mounted than by default. */
const TILE_WINDOW_PROPS = { initialNumToRender: 4, maxToRenderPerBatch: 2, windowSize: 5 };
const CELL_PADDING = SPACE.md / 2;

interface PostListProps {
  posts: HubPost[];
  emptyState: ReactElement;
}

export function PostList({ posts, emptyState }: PostListProps): ReactNode {
  const { contentWidth } = useLayout();
  const { fontScale } = useWindowDimensions();
  const paddingBottom = useScrollBottomPadding();
  const columnCount = Math.max(1, Math.floor(contentWidth / (MIN_COLUMN_WIDTH * fontScale)));
  return (
    <FlatList
      // FlatList does not support a change of `numColumns` while it is mounted.
      key={columnCount}
      numColumns={columnCount}
      data={posts}
      {...(columnCount > 1 && TILE_WINDOW_PROPS)}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          {columnCount > 1 ? <PostTile post={item} /> : <PostRow post={item} />}
        </View>
      )}
      ListEmptyComponent={emptyState}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.lg - CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
