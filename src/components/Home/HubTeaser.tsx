import { chooseTeaserPost, POST_SCHEDULE, readLatestEntries } from '@tawny/domain/hub';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '../../context/StoresContext';
import { useOpenFeed } from '../../hooks/hub/useOpenFeed';
import { useScheduleQuery } from '../../hooks/hub/useScheduleQuery';
import { useSetting } from '../../hooks/useSettings';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { PostIcon } from '../Hub/PostIcon';
import { RichText } from '../RichText';

/** Reads only the latest month of posts. */
export function HubTeaser(): ReactNode {
  const openFeed = useOpenFeed();
  const topics = useSetting('selectedTopics');
  const seenPostIds = useStore(useStores().feedHistory, (state) => state.seenPostIds);
  const { data: posts = [] } = useScheduleQuery('latestPosts', (source, today) =>
    readLatestEntries(source, POST_SCHEDULE, today),
  );
  const post = chooseTeaserPost(posts, { topics, seenPostIds });
  return (
    post && (
      <Card onPress={() => openFeed([post.id])} style={styles.card}>
        <AppText variant="overline" tone="brand">
          {seenPostIds.includes(post.id) ? 'From the Hub' : 'New in the Hub'}
        </AppText>
        <PostIcon post={post} />
        <RichText text={post.title} variant="label" numberOfLines={5} />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: SPACE.sm },
});
