import { type Hue, isHue } from '@tawny/domain/figures';
import { z } from 'zod';

import { SourceError } from '../../../sources/SourceError';
import { isYamlMap } from '../../../sources/yamlValue';
import { textSchema } from '../../toolkit';

const MAX_LINE_LENGTH = 1000;
const TAG_PATTERN = /(?:^|\s)@((?:[a-z]+:)?[a-z\d-]+)(?=\s|$)/gi;
const EMPTY_TITLE = '_';

/** The parsed form of `Title | detail @icon @hue`. */
export interface Label {
  title: string;
  detail?: string;
  icon?: string;
  hue?: Hue;
}

export function parseLabel(source: string): Label {
  const tags = [...source.matchAll(TAG_PATTERN)].map(([, tag = '']) => tag.toLowerCase());
  const [title = '', ...details] = source
    .replace(TAG_PATTERN, '')
    .split(/\s\|\s/)
    .map((part) => part.trim());
  return {
    title: title === EMPTY_TITLE ? '' : title,
    detail: details.join('\n') || undefined,
    icon: tags.find((tag) => !isHue(tag)),
    hue: tags.find(isHue),
  };
}

/** Splits `key: value` at the first colon that precedes white space. The value may be absent. */
export function splitEntry(line: string): [key: string, value: string] {
  const [key = '', ...values] = line.split(/:\s/);
  return [key.trim(), values.join(': ').trim()];
}

/** YAML reads the unquoted list item `key: value` as a map with one entry. */
function restoreLine(value: unknown): unknown {
  const [entry, ...otherEntries] = isYamlMap(value) ? Object.entries(value) : [];
  return typeof entry?.[1] === 'string' && otherEntries.length === 0 ? entry.join(': ') : value;
}

export function splitLines(value: unknown): unknown {
  return typeof value === 'string' ? value.split('\n').filter((line) => line.trim()) : value;
}

export const lineSchema = z.preprocess(restoreLine, textSchema.max(MAX_LINE_LENGTH));

/** Accepts a list of lines, or one string with an item on each line. */
export function createLinesSchema(minCount: number, maxCount: number): z.ZodType<string[]> {
  return z.preprocess(splitLines, z.array(lineSchema).min(minCount).max(maxCount));
}

/** Lets a list or a string stand for a map that has only `primaryKey`. */
export function allowShorthand<Data>(primaryKey: string, schema: z.ZodType<Data>): z.ZodType<Data> {
  return z.preprocess(
    (value) =>
      typeof value === 'string' || Array.isArray(value) ? { [primaryKey]: value } : value,
    schema,
  );
}

export function createSyntaxError(expected: string, received: string): SourceError {
  return new SourceError(`expected ${expected}, received "${received}"`);
}
