import newspaper from '@iconify-icons/fluent-emoji-flat/newspaper';
import { useNavigation } from '@react-navigation/native';
import type { HubPost } from '@tawny/domain/hub';
import type { ReactNode } from 'react';

import { usePosts } from '../../hooks/hub/usePosts';
import { EmptyState } from '../EmptyState';
import { QueryBoundary } from '../QueryBoundary';

interface PostLoaderProps {
  postId: string;
  children: (post: HubPost) => ReactNode;
}

export function PostLoader({ postId, children }: PostLoaderProps): ReactNode {
  const navigation = useNavigation();
  const { posts, query } = usePosts();
  const post = posts.find(({ id }) => id === postId);
  if (post) {
    return children(post);
  }
  return (
    <QueryBoundary query={query}>
      {() => (
        <EmptyState
          icon={newspaper}
          message="This post isn’t available"
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </QueryBoundary>
  );
}
