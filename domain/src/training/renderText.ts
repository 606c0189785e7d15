import { formatExact, interpolateText, type Scope } from '../expressions';

const INFLECTION_PATTERN = /(\d[\d.,]*) \[([^/\]]+)\/([^\]]+)\]/g;

/** Fills `{expression}` placeholders, then resolves `[singular/plural]` after a number. */
export function renderText(text: string, scope: Scope): string {
  return interpolateText(text, scope, formatExact).replace(
    INFLECTION_PATTERN,
    (_match, count: string, singular: string, plural: string) =>
      `${count} ${count === '1' ? singular : plural}`,
  );
}
