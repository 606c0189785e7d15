const ARGUMENT_COUNTS: Record<string, number> = {
  m: 2,
  l: 2,
  h: 1,
  v: 1,
  c: 6,
  s: 4,
  q: 4,
  t: 2,
  a: 7,
};
const NUMBER_PATTERN = /[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?/gi;
/** A comma is valid only after a number. */
const MISPLACED_COMMA_PATTERN = /[a-z,]\s*,/i;

function isPathSegment(segment: string): boolean {
  const command = segment.charAt(0).toLowerCase();
  const argumentCount = segment.match(NUMBER_PATTERN)?.length ?? 0;
  if (/[^\s,]/.test(segment.slice(1).replace(NUMBER_PATTERN, ''))) {
    return false;
  }
  return command === 'z'
    ? argumentCount === 0
    : argumentCount > 0 && argumentCount % (ARGUMENT_COUNTS[command] ?? NaN) === 0;
}

/** A browser draws malformed path data up to the error, but the native parsers throw. */
export function isPathData(text: string): boolean {
  return (
    /^\s*m/i.test(text) &&
    !MISPLACED_COMMA_PATTERN.test(text) &&
    text
      .trim()
      .split(/(?=[mlhvcsqtaz])/i)
      .every(isPathSegment)
  );
}
