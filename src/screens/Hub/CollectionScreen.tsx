import bookmark from '@iconify-icons/fluent-emoji-flat/bookmark';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import redHeart from '@iconify-icons/fluent-emoji-flat/red-heart';
import { listFlaggedPosts, searchPosts } from '@tawny/domain/hub';
import type { PostFlag } from '@tawny/domain/hub';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { PostList } from '../../components/Hub/PostList';
import type { IllustrationSource } from '../../components/Illustration';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useStores } from '../../context/StoresContext';
import { usePosts } from '../../hooks/hub/usePosts';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSetting } from '../../hooks/useSettings';
import type { ScreenProps } from '../../navigation/types';
import { SPACE } from '../../theme';

interface Filter {
  label: string;
  flags: PostFlag[];
  emptyState: { icon: IllustrationSource; message: string };
}

const NO_SAVED_POSTS = { icon: bookmark, message: 'Save posts to find them here' };
const DEFAULT_FILTER: Filter = {
  label: 'All',
  flags: ['saved', 'liked'],
  emptyState: NO_SAVED_POSTS,
};
const FILTERS: Filter[] = [
  DEFAULT_FILTER,
  { label: 'Saved', flags: ['saved'], emptyState: NO_SAVED_POSTS },
  {
    label: 'Liked',
    flags: ['liked'],
    emptyState: { icon: redHeart, message: 'Like posts to find them here' },
  },
];

export function CollectionScreen({ navigation }: ScreenProps<'Collection'>): ReactNode {
  const { posts, query } = usePosts();
  const collection = useStore(useStores().collection);
  const isOnboarded = useSetting('isOnboarded');
  const [selectedFilter, setSelectedFilter] = useState(DEFAULT_FILTER);
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText);
  const flaggedPosts = useMemo(
    () => listFlaggedPosts(collection, posts, selectedFilter.flags),
    [collection, posts, selectedFilter],
  );
  const matches = useMemo(
    () => searchPosts(flaggedPosts, debouncedText),
    [flaggedPosts, debouncedText],
  );

  function openHub(): void {
    if (isOnboarded) {
      navigation.popTo('Tabs', { screen: 'Hub' });
    } else {
      // A deep link can open this screen during onboarding, when the `Tabs` route does not exist.
      navigation.goBack();
    }
  }

  const emptyState =
    flaggedPosts.length === 0 ? (
      <EmptyState
        {...selectedFilter.emptyState}
        action={{ label: 'Browse the Hub', onPress: openHub }}
      />
    ) : (
      <EmptyState
        icon={magnifyingGlass}
        message="No posts match"
        detail="Try a shorter or different word."
      />
    );
  return (
    <Screen>
      <ScreenHeader title="Collection">
        <View style={styles.controls}>
          <SearchField
            label="Search your collection"
            value={searchText}
            onChangeText={setSearchText}
          />
          <View role="radiogroup" aria-label="Show" style={styles.filters}>
            {FILTERS.map((filter) => (
              <Chip
                key={filter.label}
                role="radio"
                aria-checked={filter === selectedFilter}
                label={filter.label}
                isHighlighted={filter === selectedFilter}
                onPress={() => setSelectedFilter(filter)}
              />
            ))}
          </View>
        </View>
      </ScreenHeader>
      <QueryBoundary query={query}>
        {() => <PostList posts={matches} emptyState={emptyState} />}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
