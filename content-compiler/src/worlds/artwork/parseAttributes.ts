import type { z } from 'zod';

import { SourceError } from '../../sources/SourceError';

/** Throws a `SourceError` that names the element and each invalid attribute. */
export function parseAttributes<Values>(
  schema: z.ZodType<Values>,
  elementName: string,
  attributes: Record<string, string>,
): Values {
  const { data, error } = schema.safeParse(attributes);
  if (error) {
    throw new SourceError(
      error.issues.map(({ path, message }) => `<${[elementName, ...path].join(' ')}>: ${message}`),
    );
  }
  return data;
}
