import { formatLocalDate } from '@tawny/domain/progress';

const MESSAGE_BY_CODE: Record<string, string> = {
  unsuitable_topic: 'That isn’t something Tawny can write about. What else are you curious about?',
  unreachable: 'Tawny couldn’t connect. Check your internet and try again.',
  timeout: 'That took too long. Check your internet and try again.',
};

interface TopicFailure {
  failureCode?: string;
  retryAt?: number;
}

function describeLimit(retryTime: Date, now: Date, languageTag: string): string {
  if (retryTime <= now) {
    return 'You can ask for this topic now.';
  }
  const day = formatLocalDate(retryTime) === formatLocalDate(now) ? 'today' : 'tomorrow';
  const isMidnight = retryTime.getHours() === 0 && retryTime.getMinutes() === 0;
  const time = retryTime.toLocaleTimeString(languageTag, { hour: 'numeric', minute: '2-digit' });
  return `That’s all your topics for now. You can ask again ${isMidnight ? day : `${day} at ${time}`}.`;
}

export function describeTopicFailure(
  { failureCode = '', retryAt }: TopicFailure,
  now: Date,
  languageTag: string,
): string {
  if (failureCode === 'rate_limited') {
    return retryAt === undefined
      ? 'That’s all your topics for now. You can ask again later.'
      : describeLimit(new Date(retryAt), now, languageTag);
  }
  return MESSAGE_BY_CODE[failureCode] ?? 'These posts weren’t finished. You can try again.';
}
