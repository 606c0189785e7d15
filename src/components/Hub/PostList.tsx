import type { HubPost } from '@tawny/domain/hub';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { PostRow } from './PostRow';
import { useLayout } from '../../context/LayoutContext';
import { useScrollBottomPadding } from '../../hooks/layout/useScrollBottomPadding';
import { SPACE } from '../../theme';

const MIN_COLUMN_WIDTH = 380;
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
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <PostRow post={item} />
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
