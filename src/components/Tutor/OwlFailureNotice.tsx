import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChatBubble } from './ChatBubble';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getFailureCode } from '../../services/api/ApiRequestError';
import { OnDeviceModelError } from '../../services/owl/askOnDevice';
import { SPACE } from '../../theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { LessonResults } from '../Search/LessonResults';
import { SearchField } from '../SearchField';

const MAX_RESULT_COUNT = 3;

function describeOwlFailure(error: unknown): { title: string; detail: string } {
  if (error instanceof OnDeviceModelError) {
    return {
      title: 'I couldn’t answer on this device',
      detail: 'I can ask in the cloud instead. That sends this chat to Tawny’s server.',
    };
  }
  if (getFailureCode(error) === 'rate_limited') {
    return {
      title: 'The owl needs a rest',
      detail: 'I’ve had a lot of questions. Ask me again later, or look in the lessons.',
    };
  }
  return {
    title: 'The owl needs a connection',
    detail: 'I can’t reach the cloud just now, but the lessons are all here.',
  };
}

interface OwlFailureNoticeProps {
  /** The rejection from `useAskOwl`. */
  error: unknown;
  /** The initial text of the lesson search. */
  question: string;
  onRetry: (options: { prefersCloud: boolean }) => void;
  /** Receives the search field's offset in the notice, to scroll it above the keyboard. */
  onSearchFocus?: (offsetY: number) => void;
}

export function OwlFailureNotice({
  error,
  question,
  onRetry,
  onSearchFocus,
}: OwlFailureNoticeProps): ReactNode {
  const [query, setQuery] = useState(question);
  const searchOffsetY = useRef(0);
  const { title, detail } = describeOwlFailure(error);

  useAnnouncement(title);

  const actions = (
    <View style={styles.actions}>
      {error instanceof OnDeviceModelError && (
        <Chip
          label="Ask in the cloud"
          isHighlighted
          onPress={() => onRetry({ prefersCloud: true })}
        />
      )}
      <Chip label="Try again" onPress={() => onRetry({ prefersCloud: false })} />
    </View>
  );
  return (
    <View style={styles.notice}>
      <ChatBubble footer={actions}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="smallProse">{detail}</AppText>
      </ChatBubble>
      <View
        onLayout={({ nativeEvent }) => {
          searchOffsetY.current = nativeEvent.layout.y;
        }}
        onFocus={() => onSearchFocus?.(searchOffsetY.current)}
      >
        <SearchField label="Search lessons" value={query} onChangeText={setQuery} />
      </View>
      <LessonResults
        query={query}
        maxCount={MAX_RESULT_COUNT}
        emptyState={
          <AppText tone="textSecondary" isCentered>
            No lessons found. Try other words.
          </AppText>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACE.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
