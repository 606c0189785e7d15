import { ApiRequestError } from '../../services/api/ApiRequestError';
import type { ApiFailureCode } from '../../services/api/ApiRequestError';
import { formatCount } from '../../utils/text/formatCount';

const MINUTES_PER_HOUR = 60;

const MESSAGE_BY_CODE: Partial<Record<ApiFailureCode, string>> = {
  unreachable: 'Tawny can’t connect. Check your internet and try again.',
  timeout: 'That took too long. Check your internet and try again.',
  invalid_code: 'That code isn’t right. Check the newest email and try again.',
  expired_code: 'That code can’t be used any more. Ask for a new one.',
  quota_exceeded: 'Your account is full, so new changes stay on this device.',
};

function formatDelay(seconds: number): string {
  const minuteCount = Math.ceil(seconds / 60);
  return minuteCount <= MINUTES_PER_HOUR
    ? formatCount(minuteCount, 'minute')
    : formatCount(Math.ceil(minuteCount / MINUTES_PER_HOUR), 'hour');
}

/** The learner's message for a failed account action. Apart from the API, only storage can fail. */
export function describeFailure(error: Error): string {
  if (!(error instanceof ApiRequestError)) {
    return 'That couldn’t be saved. Check that this device has free space.';
  }
  if (error.code === 'rate_limited') {
    return `That’s a lot of tries. You can try again in ${formatDelay(error.retryAfterSeconds ?? 1)}.`;
  }
  return MESSAGE_BY_CODE[error.code] ?? 'Something went wrong on our side. Try again in a moment.';
}
