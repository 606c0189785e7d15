import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { useNow } from '../../hooks/useNow';
import type { TopicRequest } from '../../storage/definitions/topicRequestsStore';
import { SPACE } from '../../theme';
import { describeTopicFailure } from '../../utils/hub/describeTopicFailure';
import { formatCount } from '../../utils/text/formatCount';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Glyph } from '../Glyph';

interface TopicRequestRowProps {
  request: TopicRequest;
  onOpen: () => void;
  onRetry: () => void;
  onRemove: () => void;
}

export function TopicRequestRow({
  request,
  onOpen,
  onRetry,
  onRemove,
}: TopicRequestRowProps): ReactNode {
  const { text, status, posts, failureCode } = request;
  const { colors } = useTheme();
  const { locale } = useServices();
  const now = useNow();
  const statusTexts = {
    pending: 'Writing your posts…',
    ready: `${formatCount(posts.length, 'AI-generated post')} ready`,
    failed: describeTopicFailure(request, now, locale.getLanguageTag()),
  };
  useChangeAnnouncement(statusTexts[status]);
  return (
    <Card style={styles.row}>
      {status === 'pending' && <ActivityIndicator aria-hidden color={colors.brand} />}
      {status === 'ready' && <Glyph name="checkmark-circle" color={colors.correct} />}
      {status === 'failed' && <Glyph name="alert-circle-outline" color={colors.incorrect} />}
      <View style={styles.texts}>
        <AppText variant="label">{text}</AppText>
        <AppText variant="caption" tone="textSecondary">
          {statusTexts[status]}
        </AppText>
        <View style={styles.actions}>
          {posts.length > 0 && (
            <Chip label="Read" aria-label={`Read: ${text}`} isHighlighted onPress={onOpen} />
          )}
          {status === 'failed' && failureCode !== 'unsuitable_topic' && (
            <Chip
              label="Try again"
              aria-label={`Try again: ${text}`}
              isHighlighted
              onPress={onRetry}
            />
          )}
          {status === 'failed' && posts.length === 0 && (
            <Chip label="Remove" aria-label={`Remove: ${text}`} onPress={onRemove} />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.md, paddingBottom: SPACE.md },
  texts: { flex: 1, gap: SPACE.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
