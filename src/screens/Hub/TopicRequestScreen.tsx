import sparkles from '@iconify-icons/fluent-emoji-flat/sparkles';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '../../components/EmptyState';
import { TopicForm } from '../../components/Hub/TopicForm';
import { TopicRequestRow } from '../../components/Hub/TopicRequestRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScreenScroll } from '../../components/ScreenScroll';
import { Section } from '../../components/Section';
import { useStores } from '../../context/StoresContext';
import { useIsSignedIn } from '../../hooks/account/useIsSignedIn';
import { useOpenFeed } from '../../hooks/hub/useOpenFeed';
import { useRequestTopic } from '../../hooks/hub/useRequestTopic';
import type { ScreenProps } from '../../navigation/types';
import { removeTopicRequest } from '../../storage/definitions/topicRequestsStore';

const EXAMPLE_TOPICS = ['Volcanoes', 'The Silk Road', 'How bees talk', 'Origami', 'Sleep', 'Jazz'];

export function TopicRequestScreen({ navigation }: ScreenProps<'TopicRequest'>): ReactNode {
  const { topicRequests } = useStores();
  const { requests } = useStore(topicRequests);
  const isSignedIn = useIsSignedIn();
  const requestTopic = useRequestTopic();
  const openFeed = useOpenFeed();

  function openSignIn(): void {
    navigation.navigate('SignIn', { reason: 'Sign in to ask for posts on your own topics.' });
  }

  return (
    <Screen>
      <ScreenHeader title="Request a topic" />
      <ScreenScroll isNarrow>
        {isSignedIn ? (
          <TopicForm
            examples={requests.length === 0 ? EXAMPLE_TOPICS : []}
            onSubmit={requestTopic}
          />
        ) : (
          <EmptyState
            icon={sparkles}
            message="Sign in to request topics"
            detail="Name anything you’re curious about, and an AI model writes a few posts on it. The rest of the Hub needs no account."
            action={{ label: 'Sign in', onPress: openSignIn }}
          />
        )}
        {requests.length > 0 && (
          <Section title="Your topics">
            {requests.map((request) => (
              <TopicRequestRow
                key={request.id}
                request={request}
                onOpen={() => openFeed(request.posts.map(({ id }) => id))}
                onRetry={isSignedIn ? () => requestTopic(request.text) : openSignIn}
                onRemove={() =>
                  topicRequests.updateState((state) => removeTopicRequest(state, request.id))
                }
              />
            ))}
          </Section>
        )}
      </ScreenScroll>
    </Screen>
  );
}
