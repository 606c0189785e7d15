import { ApiError } from '../apiError';

/** Android reports an unnamed zone as "GMT+09:00", which `Intl` rejects in Node.js 20. */
const UTC_OFFSET_PATTERN = /^(?:GMT|UTC)?([+-](?:0\d|1[0-4])(?::?[0-5]\d)?)$/i;

/**
 * Returns the canonical IANA name or the bare UTC offset, and throws a 400 for other text.
 * @date-fns/tz cannot validate: it accepts and caches any text that contains an offset.
 */
export function parseTimeZone(text: string): string {
  try {
    return (
      UTC_OFFSET_PATTERN.exec(text)?.[1] ??
      new Intl.DateTimeFormat('en', { timeZone: text }).resolvedOptions().timeZone
    );
  } catch {
    const message = `timeZone: expected an IANA name or a UTC offset, received "${text}"`;
    throw new ApiError('invalid_request', message);
  }
}
