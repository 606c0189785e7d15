import type { z } from 'zod';

import { isYamlMap } from './yamlValue';

const YAML_TYPE_NAMES: Record<string, string> = {
  string: 'text',
  array: 'a list',
  tuple: 'a list',
  object: 'a map',
  record: 'a map',
  map: 'a map',
};

/** A zod error map that describes type errors in YAML's terms. */
export function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code !== 'invalid_type') {
    return undefined;
  }
  const { expected, input } = issue;
  const expectation = `expected ${YAML_TYPE_NAMES[expected] ?? expected}`;
  if (input === undefined) {
    return `missing; ${expectation}`;
  }
  if (isYamlMap(input)) {
    const advice = expected === 'string' ? '; quote text that holds ": " or starts with {' : '';
    return `${expectation}, received a map${advice}`;
  }
  return `${expectation}, received ${Array.isArray(input) ? 'a list' : `"${input}"`}`;
}
