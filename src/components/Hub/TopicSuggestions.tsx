import { searchPosts } from '@tawny/domain/hub';
import { memo } from 'react';
import type { ReactNode } from 'react';

import { PostRow } from './PostRow';
import { usePosts } from '../../hooks/hub/usePosts';
import { Section } from '../Section';

const MAX_SUGGESTION_COUNT = 3;

interface TopicSuggestionsProps {
  query: string;
}

/** Memoised, so that the search runs when the debounced `query` changes and not on each keystroke. */
export const TopicSuggestions = memo(function TopicSuggestions({
  query,
}: TopicSuggestionsProps): ReactNode {
  const matches = searchPosts(usePosts().posts, query).slice(0, MAX_SUGGESTION_COUNT);
  return (
    matches.length > 0 && (
      <Section title="Already in the Hub">
        {matches.map((post) => (
          <PostRow key={post.id} post={post} />
        ))}
      </Section>
    )
  );
});
