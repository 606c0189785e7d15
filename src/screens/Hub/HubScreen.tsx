import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { REQUESTED_TOPIC } from '@tawny/domain/hub';
import type { ReactNode } from 'react';

import { GlyphButton } from '../../components/GlyphButton';
import { Feed } from '../../components/Hub/Feed';
import { TopicBar } from '../../components/Hub/TopicBar';
import { OwlButton } from '../../components/Owl/OwlButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useCatalogue } from '../../context/ContentContext';
import { usePosts } from '../../hooks/hub/usePosts';
import { useSetting, useUpdateSettings } from '../../hooks/useSettings';
import type { TabRoutes } from '../../navigation/types';

const REQUESTED_TOPIC_CHIP = { id: REQUESTED_TOPIC, name: 'Your topics' };

export function HubScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabRoutes, 'Hub'>): ReactNode {
  const { firstPostIds, openedAt } = route.params ?? {};
  const navigation = useNavigation();
  const { subjects } = useCatalogue();
  const { posts, query } = usePosts();
  const updateSettings = useUpdateSettings();
  const topics = posts.some(({ aiGenerated }) => aiGenerated)
    ? [REQUESTED_TOPIC_CHIP, ...subjects]
    : subjects;
  // A remembered topic that has no chip could not be deselected.
  const selectedIds = useSetting('selectedTopics').filter((topicId) =>
    topics.some(({ id }) => id === topicId),
  );

  function handleTopicsChange(selectedTopics: string[]): void {
    updateSettings({ selectedTopics });
    tabNavigation.setParams({ firstPostIds: undefined });
  }

  return (
    <Screen hasFloatingOwl={false}>
      <ScreenHeader
        title="Hub"
        actions={
          <>
            <GlyphButton
              glyph="add-circle-outline"
              label="Request a topic"
              onPress={() => navigation.navigate('TopicRequest')}
            />
            <GlyphButton
              glyph="bookmarks-outline"
              label="Collection"
              onPress={() => navigation.navigate('Collection')}
            />
            <OwlButton />
          </>
        }
      >
        <TopicBar topics={topics} selectedIds={selectedIds} onChange={handleTopicsChange} />
      </ScreenHeader>
      <QueryBoundary query={query}>
        {() => (
          <Feed
            key={JSON.stringify([selectedIds, firstPostIds, openedAt])}
            posts={posts}
            topics={selectedIds}
            firstPostIds={firstPostIds}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
